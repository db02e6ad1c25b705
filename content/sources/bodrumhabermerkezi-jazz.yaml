title: Uluslararası Bodrum Caz Festivali başlıyor
url: https://bodrumhabermerkezi.com/uluslararasi-bodrum-caz-festivali-basliyor.html
retrieved: 2027-01-11
publishedYear: 2023
