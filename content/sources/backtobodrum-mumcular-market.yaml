title: Mumcular Market (Back to Bodrum)
url: https://backtobodrum.blogspot.com/2013/05/
retrieved: 2027-01-11
publishedYear: 2013
