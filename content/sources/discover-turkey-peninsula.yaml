title: 'Discover Turkey: Bodrum Peninsula (what-when-how.com)'
url: http://what-when-how.com/Tutorial/topic-158376s/Discover-Turkey-Experience-the-Best-of-Turkey-364.html
retrieved: 2027-01-11
