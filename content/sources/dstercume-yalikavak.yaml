title: 'Blue Dream: Yalıkavak (DS Tercüme)'
url: http://dstercume.blogspot.com/2010/03/blue-dream-yalikavak.html
retrieved: 2027-01-11
publishedYear: 2010
