title: Yalıkavak (dieturkei.com, in German)
url: https://dieturkei.com/de/travel/bodrum-yalikavak.aspx
retrieved: 2027-01-11
