title: Top 5 towns to visit in Bodrum (salamandervoyages.com)
url: https://salamandervoyages.com/top-5-towns-to-visit-in-bodrum
retrieved: 2027-01-11
