title: Zuma Bodrum (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/zuma-bodrum
retrieved: 2027-01-11
