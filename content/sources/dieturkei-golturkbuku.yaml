title: Göltürkbükü (dieturkei.com, in German)
url: https://dieturkei.com/de/travel/bodrum-golturkbuku.aspx
retrieved: 2027-01-11
