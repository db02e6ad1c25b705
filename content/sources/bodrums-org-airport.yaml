title: Milas Bodrum Airport (bodrums.org)
url: https://bodrums.org/listing/milas-bodrum-airport-bjv/
retrieved: 2027-01-11
