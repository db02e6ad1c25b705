title: Türkbükü (Bodrumsseiten)
url: http://bodrumsseiten.de/en/bodrum-ortschaften/bodrum-turkbuku/
retrieved: 2027-01-11
