title: Travel Guide Gundogan
url: http://bodrumpeninsulaguide.com/gundogan/
retrieved: 2027-01-11
