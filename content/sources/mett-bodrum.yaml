title: Bodrum (METT)
url: https://mettsocialliving.com/mettcountry/bodrum/
retrieved: 2027-01-11
