title: The Bodrum Mausoleum Museum (earlier version)
url: http://www.holidaystobodrum.com/bodrum-mausoleum/
retrieved: 2027-01-11
