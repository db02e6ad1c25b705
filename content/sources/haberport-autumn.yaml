title: Festivals that keep Bodrum busy (Haberport, in Turkish)
url: https://www.haberport.com/ekonomi/bodrum-da-turizm-canli-festivallerle-doluluk-80-85-271465h
retrieved: 2027-01-11
publishedYear: 2025
