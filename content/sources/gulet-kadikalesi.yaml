title: Kadıkalesi (gulet.com.tr)
url: https://gulet.com.tr/gezilecek-yerler/kadikalesi.html
retrieved: 2027-01-11
