title: Muğla Bodrum Turgutreis
url: http://ozer-rayman.blogspot.com/2009/06/mugla-bodrum-turgutreis.html?showComment=1456998453393
retrieved: 2027-01-11
publishedYear: 2009
