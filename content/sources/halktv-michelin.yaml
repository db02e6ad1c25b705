title: Türkiye’s Michelin-starred restaurants announced (Halk TV, in Turkish)
url: https://halktv.com.tr/gundem/turkiyede-michelin-yildizi-kazanan-restoranlar-aciklandi-990976h
retrieved: 2027-01-11
publishedYear: 2025
