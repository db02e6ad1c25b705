title: Aspat (Bodrumurlaub, in German)
url: http://bodrumurlaub.com/aspat.html
retrieved: 2027-01-11
