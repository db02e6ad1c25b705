title: Yalı and Yahşi (Bodrumurlaub, in German)
url: http://www.bodrumurlaub.com/yali-yahsi.html
retrieved: 2027-01-11
