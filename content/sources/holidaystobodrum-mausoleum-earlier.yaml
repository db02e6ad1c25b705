title: The Bodrum Mausoleum Museum (Holidays to Bodrum)
url: http://www.holidaystobodrum.com/bodrum-mausoleum/
retrieved: 2027-01-11
