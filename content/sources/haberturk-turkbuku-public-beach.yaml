title: Türkbükü public beach opens (Habertürk, in Turkish)
url: https://www.haberturk.com/mugla-haberleri/103462792-turkbuku-halk-plaji-bakan-yardimcisi-nadir-alpaslanin-katilimiyla-acildi
retrieved: 2027-01-11
publishedYear: 2023
