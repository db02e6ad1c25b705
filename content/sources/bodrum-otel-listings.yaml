title: Bodrum hotel listings, August 2026 (bodrum-otel data set)
url: https://github.com/nihatkutukoglu/bodrum-otel/blob/79d15d1d765f933b54c770e833a004cc23a680b0/bodrum_hotels_master_2026-08-24.csv
retrieved: 2027-01-11
publishedYear: 2026
