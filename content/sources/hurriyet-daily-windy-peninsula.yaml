title: 'Bodrum: The windy peninsula (Hürriyet Daily News)'
url: https://hurriyetdailynews.com/bodrum-the-windy-peninsula-144407
retrieved: 2027-01-11
