title: Bodrum Transfers by Taxi (enjoy-bodrum.com)
url: https://www.enjoy-bodrum.com/bodrum-transfers-by-taxi.html
retrieved: 2027-01-11
