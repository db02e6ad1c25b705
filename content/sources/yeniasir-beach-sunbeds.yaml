title: Sunbeds removed from Bodrum’s public beaches (Yeni Asır, in Turkish)
url: https://yeniasir.com.tr/gundem/2019/05/15/mugla-bodrumun-halk-plajlarindaki-sezlonglar-kaldiriliyor
retrieved: 2027-01-11
publishedYear: 2019
