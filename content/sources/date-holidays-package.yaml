title: date-holidays 3.39.2, Türkiye calendar
url: https://github.com/commenthol/date-holidays
retrieved: 2027-01-11
