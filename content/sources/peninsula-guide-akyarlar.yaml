title: Travel Guide Akyarlar (bodrumpeninsulaguide.com)
url: http://bodrumpeninsulaguide.com/akyarlar/
retrieved: 2027-01-11
