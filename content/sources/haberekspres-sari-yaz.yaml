title: Bodrum'da Sarı Yaz büyüsü başlıyor
url: https://www.haberekspres.com.tr/bodrumda-sari-yaz-buyusu-basliyor
retrieved: 2027-01-11
publishedYear: 2025
