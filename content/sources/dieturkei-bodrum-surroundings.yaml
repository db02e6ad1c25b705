title: Around Bodrum (dieturkei.com, in German)
url: https://dieturkei.com/de/travel/bodrum-ungebung.aspx
retrieved: 2027-01-11
