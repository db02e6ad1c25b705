title: Otantik Ocakbaşı (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/otantik-ocakbas%C4%B1
retrieved: 2027-01-11
