title: Buses and Intercity Bus Terminal of Bodrum
url: https://www.enjoy-bodrum.com/bus-to-bodrum.html
retrieved: 2027-01-11
