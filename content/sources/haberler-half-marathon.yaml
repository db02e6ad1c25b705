title: The half marathon in Bodrum (Haberler.com, in Turkish)
url: https://www.haberler.com/spor/bodrum-da-yari-maraton-heyecani-24-ulkeden-2-bin-150-sporcu-katiliyor-19114934-haberi/
retrieved: 2027-01-11
publishedYear: 2025
