title: Sia Eli (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/sia-eli
retrieved: 2027-01-11
