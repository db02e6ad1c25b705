title: '4 reasons hotel+bistro (i-escape)'
url: https://i-escape.com/4-reasons-hotel+bistro
retrieved: 2027-01-11
