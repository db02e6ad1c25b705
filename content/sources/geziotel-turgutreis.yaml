title: Turgutreis (Gezi Otel, in Turkish)
url: http://geziotel.blogspot.com/2013/05/turgutreis.html
retrieved: 2027-01-11
publishedYear: 2013
