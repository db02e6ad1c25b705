title: Bodrum hotel prices and contacts, August 2026 (Google Maps data, copy on GitHub)
url: https://github.com/nihatkutukoglu/bodrum-otel/blob/79d15d1d765f933b54c770e833a004cc23a680b0/bodrum_hotels_master_2026-08-24.csv
retrieved: 2027-01-11
publishedYear: 2026
