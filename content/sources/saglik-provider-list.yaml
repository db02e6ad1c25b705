title: Addresses of hospitals and pharmacies in Türkiye (list on GitHub, in Turkish)
url: https://github.com/selcukyn/saglik/blob/078f3bca65de5a6157cbcdfc6b7b9e62fbbbc239/src/data/locations.js
retrieved: 2027-01-11
publishedYear: 2025
