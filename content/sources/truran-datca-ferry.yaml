title: Selimiye to Bodrum
url: https://travellingtruran.co.uk/440907749.html
retrieved: 2027-01-11
