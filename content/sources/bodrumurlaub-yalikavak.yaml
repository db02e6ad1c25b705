title: Yalikavak (Bodrumurlaub.com)
url: http://bodrumurlaub.com/yalikavak.html
retrieved: 2027-01-11
