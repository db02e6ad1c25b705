title: Beynel (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/beynel
retrieved: 2027-01-11
