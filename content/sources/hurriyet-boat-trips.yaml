title: Bodrum’da tekne turlarına yoğun ilgi (Hürriyet)
url: https://hurriyet.com.tr/yerel-haberler/mugla/bodrumda-tekne-turlarina-yogun-ilgi-40934496
retrieved: 2027-01-11
publishedYear: 2018
