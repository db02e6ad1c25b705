title: Eylül'de Bodrum
url: http://zafergezdiklerim.blogspot.com/2008/09/eyll-de-bodrum.html
retrieved: 2027-01-11
publishedYear: 2008
