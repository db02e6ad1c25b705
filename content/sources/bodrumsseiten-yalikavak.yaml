title: Yalıkavak (Bodrumsseiten, in German)
url: http://bodrumsseiten.de/bodrum-ortschaften/bodrum-yalikavak/
retrieved: 2027-01-11
