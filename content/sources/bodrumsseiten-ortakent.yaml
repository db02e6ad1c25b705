title: Ortakent-Yahşi (Bodrumsseiten, in German)
url: http://bodrumsseiten.de/bodrum-ortschaften/bodrum-ortakent-yahsi/
retrieved: 2027-01-11
