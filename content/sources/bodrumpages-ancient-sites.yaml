title: Ancient sites (Bodrum Pages)
url: https://www.bodrumpages.com/English/ancient_sites.html
retrieved: 2027-01-11
