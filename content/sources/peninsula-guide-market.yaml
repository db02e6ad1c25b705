title: Bodrum bazaar (bodrumpeninsulaguide.com)
url: http://bodrumpeninsulaguide.com/market/index.html
retrieved: 2027-01-11
