title: Karaada, Black Island (Bodrum Peninsula Guide)
url: http://bodrumpeninsulaguide.com/karaada/
retrieved: 2027-01-11
