title: Ferhunde Meyhane (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/ferhunde-meyhane
retrieved: 2027-01-11
