title: Hakkasan Bodrum (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/hakkasan-bodrum
retrieved: 2027-01-11
