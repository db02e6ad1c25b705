title: Gumusluk (Enjoy Bodrum)
url: https://www.enjoy-bodrum.com/gumusluk.html
retrieved: 2027-01-11
