title: 'An evening at the Marina Yacht Club (Sabah, in Turkish)'
url: https://arsiv.sabah.com.tr/2006/07/12/cp/gnc114-20060702-102.html
retrieved: 2027-01-11
publishedYear: 2006
