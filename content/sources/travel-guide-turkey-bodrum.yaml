title: Travel Bodrum, Turkey (Travel Guide Turkey)
url: https://travel-guide-turkey-istanbul.blogspot.com/2008/01/travel-bodrum-turkey.html
retrieved: 2027-01-11
publishedYear: 2008
