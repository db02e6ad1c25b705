title: Travel Guide Akyarlar
url: http://bodrumpeninsulaguide.com/akyarlar/
retrieved: 2027-01-11
