title: Ancient Settlements on the Bodrum Peninsula (Bodrum Peninsula Guide)
url: http://bodrumpeninsulaguide.com/archaeology/ancient-settlements/index.html
retrieved: 2027-01-11
