title: Bodrum (NB Portal)
url: http://www.nbportal.com/travel-destinations/turkey/bodrum/pod_dep-83734.html
retrieved: 2027-01-11
