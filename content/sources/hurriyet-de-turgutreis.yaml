title: 'Zum Sonnenuntergang in Turgutreis: Sonnenbaden und Einkaufen'
url: https://hurriyet.de/news/tuerkei-nach-regionen/bodrum/zum-sonnenuntergang-in-turgutreis-sonnenbaden-und-einkaufen-133714857
retrieved: 2027-01-11
