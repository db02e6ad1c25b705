title: Muğla'da 'Engelsiz Plaj' sayısı 23'e çıkarıldı
url: https://egepostasi.com/haber/Mugla-da-Engelsiz-Plaj-sayisi-23-e-cikarildi/335300
retrieved: 2027-01-11
publishedYear: 2024
