title: Turkey - the south Aegean (tezza-thailandbeachesandislands.blogspot.com)
url: http://tezza-thailandbeachesandislands.blogspot.com/2012/10/turkey-south-aegean.html
retrieved: 2027-01-11
publishedYear: 2012
