title: 'Bodrum nightlife guide 2025 (Yerini Ayır, in Turkish)'
url: https://github.com/samecityapp/yeriniayirV1/blob/cfa54b89c751497fb7baef8ed08f4b96e9010bfa/lib/seed-bodrum-article-3.ts
retrieved: 2027-01-11
publishedYear: 2025
