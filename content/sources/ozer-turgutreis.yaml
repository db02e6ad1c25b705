title: Turgutreis (ozer-rayman.blogspot.com, in Turkish)
url: http://ozer-rayman.blogspot.com/2009/06/mugla-bodrum-turgutreis.html
retrieved: 2027-01-11
publishedYear: 2009
