title: Bodrum Bazaars (royalasarlikbeach.com)
url: http://www.royalasarlikbeach.com/en/bodrum-bazaars-royal-asarlik-beach-hotel-spa-bodrum-gumbet__1-56-32/
retrieved: 2027-01-11
