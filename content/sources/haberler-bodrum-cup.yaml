title: The Bodrum Cup begins (Haberler.com, in Turkish)
url: https://www.haberler.com/spor/the-bodrum-cup-akdeniz-in-en-buyuk-yelken-festivali-basliyor-16373730-haberi/
retrieved: 2027-01-11
publishedYear: 2023
