title: Ancient Theatre in Bodrum (visit-turkey.org)
url: https://visit-turkey.org/travel-directory/ancient-theatre-in-bodrum/
retrieved: 2027-01-11
