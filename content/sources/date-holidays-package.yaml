title: Public holidays in Türkiye (date-holidays 3.39.2, an open calendar)
url: https://github.com/commenthol/date-holidays
retrieved: 2027-01-11
