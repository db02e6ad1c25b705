title: 'Nereleri gezelim: Bodrum'
url: https://48haberajansi.com/TR/nereleri-gezelim-bodrum.html
retrieved: 2027-01-11
