title: Pharmacy (Kids in Istanbul)
url: https://www.kidsinistanbul.com/Health/Pharmacy
retrieved: 2027-01-11
