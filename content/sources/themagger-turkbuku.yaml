title: 'Türkbükü: where to stay and eat (theMagger, in Turkish)'
url: https://www.themagger.com/turkbuku-nerede-kalinir-nerede-yenir/
retrieved: 2027-01-11
