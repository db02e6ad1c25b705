title: Museum of Underwater Archaeology (Enjoy Bodrum)
url: https://www.enjoy-bodrum.com/museum-of-underwater-archaeology.html
retrieved: 2027-01-11
