title: Bodrum Antique Theatre (Holidays to Bodrum)
url: https://holidaystobodrum.com/bodrum-amphitheatre/
retrieved: 2027-01-11
