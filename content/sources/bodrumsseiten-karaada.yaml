title: Karaada (Bodrumsseiten)
url: http://bodrumsseiten.de/en/bodrum-umgebung/karaada/
retrieved: 2027-01-11
