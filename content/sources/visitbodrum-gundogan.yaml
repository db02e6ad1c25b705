title: Gundogan (visitbodrum.com)
url: http://visitbodrum.com/en/placestovisit/gundogan-22
retrieved: 2027-01-11
