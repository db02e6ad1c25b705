title: Michelin Rehberi 2026 Türkiye seçkisi açıklandı
url: https://www.hurriyet.com.tr/gundem/michelin-rehberi-2026-turkiye-seckisi-aciklandi-43043281
retrieved: 2027-01-11
publishedYear: 2025
