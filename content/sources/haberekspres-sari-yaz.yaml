title: Sarı Yaz begins in Bodrum (Haber Ekspres, in Turkish)
url: https://www.haberekspres.com.tr/bodrumda-sari-yaz-buyusu-basliyor
retrieved: 2027-01-11
publishedYear: 2025
