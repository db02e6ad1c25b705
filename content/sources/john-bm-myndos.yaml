title: Myndos (john.bm)
url: http://www.john.bm/Ventures/Turkey2007/Westminster/Myndos.htm
retrieved: 2027-01-11
publishedYear: 2007
