title: Travel Guide Gundogan (bodrumpeninsulaguide.com)
url: http://bodrumpeninsulaguide.com/gundogan/
retrieved: 2027-01-11
