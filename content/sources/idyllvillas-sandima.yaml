title: Sandima
url: http://idyllvillas.com/sandima.asp
retrieved: 2027-01-11
