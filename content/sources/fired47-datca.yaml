title: Onward to Datça (Fired47)
url: https://fired47.com/2020/10/16/onward-to-datca/
retrieved: 2027-01-11
publishedYear: 2020
