title: Gümüslük (Türkei erkunden)
url: https://tuerkei-erkunden.de/guemuesluek
retrieved: 2027-01-11
