title: The Bodrum Mausoleum Museum
url: https://holidaystobodrum.com/bodrum-mausoleum/
retrieved: 2027-01-11
