title: The Dolmus (Fethiye Times)
url: http://www.fethiyetimes.com/expat-zone/cars-a-transport/4510-dolmus.html
retrieved: 2027-01-11
