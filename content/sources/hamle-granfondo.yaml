title: Bodrum’s Granfondo cycling race (Hamle, in Turkish)
url: https://www.hamlegazetesi.com.tr/bodrum-bisiklette-dunya-markasi-olma-yolunda-ilerliyor
retrieved: 2027-01-11
publishedYear: 2026
