title: Exploring the Bodrum peninsula (Travels of Garmisch)
url: https://travelsofgarmisch.blogspot.com/2011/10/exploring-bodrum-peninsula.html
retrieved: 2027-01-11
publishedYear: 2011
