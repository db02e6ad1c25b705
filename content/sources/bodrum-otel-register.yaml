title: Register of licensed hotels in Bodrum (Ministry of Culture and Tourism, copy on GitHub)
url: https://github.com/nihatkutukoglu/bodrum-otel/blob/79d15d1d765f933b54c770e833a004cc23a680b0/data/external/hotel/hotel_attributes_official_bodrum.csv
retrieved: 2027-01-11
publishedYear: 2026
