title: Orak Island (Farout Cruises)
url: https://www.faroutcruises.com/destination/orak-island.html
retrieved: 2027-01-11
