title: Sandima (idyllvillas.com)
url: http://idyllvillas.com/sandima.asp
retrieved: 2027-01-11
