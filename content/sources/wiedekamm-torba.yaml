title: 'Sailing log: Torba and Iassos (Wiedekamm, SY Stormvogel)'
url: https://wiedekamm1.rssing.com/chan-6247618/article318.html
retrieved: 2027-01-11
publishedYear: 2015
