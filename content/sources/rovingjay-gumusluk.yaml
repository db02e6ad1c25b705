title: 'Day of Rest: Gümüşlük (Roving Jay)'
url: http://www.rovingjay.com/day-of-rest-from-house-hunting/
retrieved: 2027-01-11
