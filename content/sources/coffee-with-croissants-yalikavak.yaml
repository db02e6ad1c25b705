title: 'Turkey 2: Turkish Bazaars (Coffee with Croissants)'
url: https://coffeewithcroissants.blogspot.com/2013/08/turkey-2-turkish-bazaars.html
retrieved: 2027-01-11
publishedYear: 2013
