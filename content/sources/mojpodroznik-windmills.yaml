title: Windmill Hill, Bodrum (Mój Podróżnik, in Polish)
url: https://mojpodroznik.blogspot.com/2015/09/wzgorze-wiatrakow.html
retrieved: 2027-01-11
publishedYear: 2015
