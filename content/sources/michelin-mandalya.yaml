title: Mandalya (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/mandalya
retrieved: 2027-01-11
