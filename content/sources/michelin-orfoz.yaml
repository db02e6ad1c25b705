title: Orfoz (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/orfoz-restaurant
retrieved: 2027-01-11
