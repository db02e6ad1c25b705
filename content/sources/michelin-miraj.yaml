title: Miraj (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/miraj
retrieved: 2027-01-11
