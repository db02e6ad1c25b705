title: Kos Island
url: https://travelbitelove.com/2020/08/10/kos-island/
retrieved: 2027-01-11
publishedYear: 2020
