title: 'Yalikavak: Sleepy Turkish Village (onthebeaches.weebly.com)'
url: https://onthebeaches.weebly.com/home/category/turkey
retrieved: 2027-01-11
publishedYear: 2020
