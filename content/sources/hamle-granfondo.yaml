title: Bodrum bisiklette dünya markası olma yolunda ilerliyor
url: https://www.hamlegazetesi.com.tr/bodrum-bisiklette-dunya-markasi-olma-yolunda-ilerliyor
retrieved: 2027-01-11
publishedYear: 2026
