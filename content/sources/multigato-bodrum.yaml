title: 'Turkey (2008): Bodrum, Kos (Multigato)'
url: https://multigato.blogspot.com/2011/04/turkey-2008-bodrum-kos.html
retrieved: 2027-01-11
publishedYear: 2011
