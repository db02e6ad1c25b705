title: 'Where to go: Bodrum (48 Haber Ajansı, in Turkish)'
url: https://48haberajansi.com/TR/nereleri-gezelim-bodrum.html
retrieved: 2027-01-11
