title: 'Archaeology: Ancient City of Theangela (gTürkiye)'
url: https://gturkiye.com/category/archaeology/page/6
retrieved: 2027-01-11
