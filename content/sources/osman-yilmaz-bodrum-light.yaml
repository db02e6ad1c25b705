title: Bodrum lighthouse (Osman Yılmaz, in Turkish)
url: http://osmanyilmaz07.blogspot.com/2012/05/bodrum-feneri.html
retrieved: 2027-01-11
publishedYear: 2012
