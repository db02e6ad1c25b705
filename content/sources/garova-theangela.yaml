title: Theangela (Garova)
url: https://garova.blogspot.com/p/theangela.html
retrieved: 2027-01-11
