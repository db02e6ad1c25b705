title: Maçakızı (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/macak%C4%B1z%C4%B1
retrieved: 2027-01-11
