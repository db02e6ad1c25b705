title: Bodrum camel wrestling festival (xBodrum, in Turkish)
url: https://xbodrum.com/?p=11455
retrieved: 2027-01-11
publishedYear: 2025
