title: 'Zeki Muren Museum, Part I: Overview (Enjoy Bodrum)'
url: https://www.enjoy-bodrum.com/zeki-muren-museum-part-i.html
retrieved: 2027-01-11
