title: Day of Rest
url: http://www.rovingjay.com/day-of-rest-from-house-hunting/
retrieved: 2027-01-11
