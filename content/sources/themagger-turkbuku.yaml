title: 'Türkbükü: nerede kalınır, nerede yenir (theMagger)'
url: https://www.themagger.com/turkbuku-nerede-kalinir-nerede-yenir/
retrieved: 2027-01-11
