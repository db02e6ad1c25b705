title: Türkiye's Michelin selections for 2025
url: https://www.dailysabah.com/life/food/turkiyes-michelin-selections-for-2025-new-restaurants-stars
retrieved: 2027-01-11
publishedYear: 2024
