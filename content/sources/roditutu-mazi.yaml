title: 'Bir Başka Bodrum: Mazı'
url: http://roditutu.blogspot.com/2014/12/bir-baska-bodrum-mazi.html
retrieved: 2027-01-11
publishedYear: 2014
