title: Yalıkavak (Bodrumurlaub, in German)
url: http://bodrumurlaub.com/yalikavak.html
retrieved: 2027-01-11
