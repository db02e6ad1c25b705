title: Bodrum'da turizmi canlandıran etkinlikler
url: https://www.haberport.com/ekonomi/bodrum-da-turizm-canli-festivallerle-doluluk-80-85-271465h
retrieved: 2027-01-11
publishedYear: 2025
