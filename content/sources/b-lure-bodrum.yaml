title: Bodrum'da bu yaz neler oluyor?
url: https://b-lure.blogspot.com/2013/08/bodrumda-bu-yaz-neler-oluyor.html
retrieved: 2027-01-11
publishedYear: 2013
