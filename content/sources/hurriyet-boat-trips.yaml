title: Heavy demand for boat trips in Bodrum (Hürriyet, in Turkish)
url: https://hurriyet.com.tr/yerel-haberler/mugla/bodrumda-tekne-turlarina-yogun-ilgi-40934496
retrieved: 2027-01-11
publishedYear: 2018
