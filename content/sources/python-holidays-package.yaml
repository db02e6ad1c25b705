title: holidays 0.105, Türkiye calendar
url: https://github.com/vacanza/holidays/
retrieved: 2027-01-11
