title: Bodrum Castle history (4traveler)
url: https://4traveler.me/en/travel/bodrum/bodrum-castle-history
retrieved: 2027-01-11
publishedYear: 2023
