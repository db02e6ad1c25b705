title: Art scene in Sandima (Chip Bruce)
url: https://chipbruce.net/2010/10/17/art-scene-in-sandima/
retrieved: 2027-01-11
publishedYear: 2010
