title: What is on in Bodrum this summer? (B-Lure, in Turkish)
url: https://b-lure.blogspot.com/2013/08/bodrumda-bu-yaz-neler-oluyor.html
retrieved: 2027-01-11
publishedYear: 2013
