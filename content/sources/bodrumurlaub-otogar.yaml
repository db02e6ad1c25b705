title: Busbahnhof - Otogar (Bodrumurlaub)
url: http://bodrumurlaub.com/busbahnhof-otogar.html
retrieved: 2027-01-11
