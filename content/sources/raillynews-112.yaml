title: All Emergency Numbers Collected at 112 (raillynews.com)
url: https://raillynews.com/2021/10/tum-acil-numaralar-112de-toplandi/
retrieved: 2027-01-11
publishedYear: 2021
