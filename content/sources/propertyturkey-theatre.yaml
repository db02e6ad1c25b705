title: Bodrum Amphitheatre, a 13,000 seater theatre (propertyturkey.com)
url: https://www.propertyturkey.com/about-turkey/about-bodrum/bodrum-amphitheatre-a-13000-seater-theatre
retrieved: 2027-01-11
publishedYear: 2013
