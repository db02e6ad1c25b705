title: Zeki Muren Art Museum (Enjoy Bodrum)
url: https://www.enjoy-bodrum.com/zeki-muren-art-museum-general.html
retrieved: 2027-01-11
