title: Bodrum'da Michelin yıldızı alan restoranlar
url: https://www.ekonomist.com.tr/turizm/bodrum-da-michelin-yildizi-alan-restoranlar-45297
retrieved: 2027-01-11
publishedYear: 2023
