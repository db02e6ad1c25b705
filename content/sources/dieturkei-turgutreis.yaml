title: Turgutreis (dieturkei.com, in German)
url: https://dieturkei.com/de/travel/bodrum-turgutreis.aspx
retrieved: 2027-01-11
