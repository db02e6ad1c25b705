title: 'Michelin-star restaurants in Turkey: Bodrum, Izmir'
url: https://360-yachting.com/michelin-star-restaurants-in-turkey-bodrum-izmir
retrieved: 2027-01-11
