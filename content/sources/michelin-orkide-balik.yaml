title: Orkide Balık (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/orkide-bal%C4%B1k
retrieved: 2027-01-11
