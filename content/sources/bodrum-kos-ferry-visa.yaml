title: Door visa to Kos Island from Bodrum (bodrumkosferry.com)
url: https://www.bodrumkosferry.com/en-US/blog/door-visa-to-kos-island-from-bodrum
retrieved: 2027-01-11
