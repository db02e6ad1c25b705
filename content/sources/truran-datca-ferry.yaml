title: Selimiye to Bodrum by the Datça ferry (Travelling Truran)
url: https://travellingtruran.co.uk/440907749.html
retrieved: 2027-01-11
