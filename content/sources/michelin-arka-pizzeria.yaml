title: Arka Ristorante Pizzeria (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/arka-ristorante-pizzeria
retrieved: 2027-01-11
