title: Die Burg von Bodrum begeistert mit nächtlichen Museumsbesuchen
url: https://hurriyet.de/news/tuerkei-nach-regionen/bodrum/die-burg-von-bodrum-begeistert-mit-naechtlichen-museumsbesuchen-133715472
retrieved: 2027-01-11
