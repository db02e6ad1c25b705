title: Torba (Visit Bodrum)
url: http://visitbodrum.com/en/placestovisit/torba-29
retrieved: 2027-01-11
