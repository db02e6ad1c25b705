title: Syangela, Alazeytin Castle (Back to Bodrum)
url: https://backtobodrum.blogspot.com/2012/12/syangela-alazeytin-castle.html
retrieved: 2027-01-11
publishedYear: 2012
