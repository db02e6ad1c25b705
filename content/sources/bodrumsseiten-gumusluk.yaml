title: Gümüslük (Bodrumsseiten)
url: http://bodrumsseiten.de/en/bodrum-ortschaften/bodrum-gumusluk/
retrieved: 2027-01-11
