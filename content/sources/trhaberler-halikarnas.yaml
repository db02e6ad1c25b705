title: Ünlü mekanın tamamı yıkıldı
url: https://www.trhaberler.com/kultur-sanat/unlu-mekanin-tamami-yikildi-h249267.html
retrieved: 2027-01-11
publishedYear: 2017
