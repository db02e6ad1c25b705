title: Sunset, sunbathing and shopping in Turgutreis (Hürriyet, in German)
url: https://hurriyet.de/news/tuerkei-nach-regionen/bodrum/zum-sonnenuntergang-in-turgutreis-sonnenbaden-und-einkaufen-133714857
retrieved: 2027-01-11
