title: Pedasa (Back to Bodrum)
url: https://backtobodrum.blogspot.com/search/label/Pedasa
retrieved: 2027-01-11
publishedYear: 2014
