title: Public holidays in Türkiye (holidays 0.105, an open calendar)
url: https://github.com/vacanza/holidays/
retrieved: 2027-01-11
