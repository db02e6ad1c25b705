title: Sea Transport around Bodrum (enjoy-bodrum.com)
url: https://www.enjoy-bodrum.com/transport-around-bodrum-by-boat.html
retrieved: 2027-01-11
