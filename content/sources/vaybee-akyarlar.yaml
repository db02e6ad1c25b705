title: So fein wie Pulver
url: https://www.vaybee.de/nachrichten/?p=11350
retrieved: 2027-01-11
