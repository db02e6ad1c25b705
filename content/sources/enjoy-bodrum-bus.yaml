title: Buses and Intercity Bus Terminal of Bodrum (enjoy-bodrum.com)
url: https://www.enjoy-bodrum.com/bus-to-bodrum.html
retrieved: 2027-01-11
