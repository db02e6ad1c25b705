title: Bodrum'daki Karaada şenlikleri
url: https://hurriyet.com.tr/ege/bodrumdaki-karaada-senlikleri-27508290
retrieved: 2027-01-11
