title: 'Time to walk in Bodrum: Adaboğazı (Hürriyet, in Turkish)'
url: https://hurriyet.com.tr/seyahat/bodrumda-yuruyus-zamani-40969623
retrieved: 2027-01-11
