title: 'Bodrum Encapsulated: the Maritime Museum (Back to Bodrum)'
url: http://backtobodrum.blogspot.com/2015/12/bodrum-encapsulated.html
retrieved: 2027-01-11
publishedYear: 2015
