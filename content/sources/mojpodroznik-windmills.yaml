title: Wzgórze Wiatraków - Bodrum (Mój Podróżnik)
url: https://mojpodroznik.blogspot.com/2015/09/wzgorze-wiatrakow.html
retrieved: 2027-01-11
publishedYear: 2015
