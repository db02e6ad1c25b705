title: Das Gebirgsdorf Karakaya (guemuesluek.de)
url: https://www.guemuesluek.de/deutsch/karakaya/
retrieved: 2027-01-11
