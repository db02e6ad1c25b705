title: MUTTAŞ 10 yılda Muğla nüfusunun 6 katı yolcu taşıdı
url: https://bodrumsicakhaber.com/2024/10/genel/muttas-10-yilda-mugla-nufusunun-6-kati-yolcu-tasidi
retrieved: 2027-01-11
publishedYear: 2024
