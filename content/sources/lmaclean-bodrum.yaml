title: Bodrum, Dalyan, Torba, to Side
url: http://lmaclean.ca/2009/06/bodrum-dalyan-torba-to-side/
retrieved: 2027-01-11
publishedYear: 2009
