title: Bodrum bazaar
url: http://bodrumpeninsulaguide.com/market/index.html
retrieved: 2027-01-11
