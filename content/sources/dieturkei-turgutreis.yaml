title: Bodrum Turgutreis (dieturkei.com)
url: https://dieturkei.com/de/travel/bodrum-turgutreis.aspx
retrieved: 2027-01-11
