title: The International Bodrum Jazz Festival begins (Bodrum Haber Merkezi, in Turkish)
url: https://bodrumhabermerkezi.com/uluslararasi-bodrum-caz-festivali-basliyor.html
retrieved: 2027-01-11
publishedYear: 2023
