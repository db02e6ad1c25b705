title: Karnas Vineyards (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/karnas-vineyards
retrieved: 2027-01-11
