title: Bodrum'da yürüyüş zamanı
url: https://hurriyet.com.tr/seyahat/bodrumda-yuruyus-zamani-40969623
retrieved: 2027-01-11
