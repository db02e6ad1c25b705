title: Bodrum in September (Zafer Gezdiklerim, in Turkish)
url: http://zafergezdiklerim.blogspot.com/2008/09/eyll-de-bodrum.html
retrieved: 2027-01-11
publishedYear: 2008
