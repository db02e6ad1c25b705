title: The mountain village of Karakaya (guemuesluek.de, in German)
url: https://www.guemuesluek.de/deutsch/karakaya/
retrieved: 2027-01-11
