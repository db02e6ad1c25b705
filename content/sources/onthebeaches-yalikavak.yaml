title: 'Yalikavak: Sleepy Turkish Village'
url: https://onthebeaches.weebly.com/home/category/turkey
retrieved: 2027-01-11
publishedYear: 2020
