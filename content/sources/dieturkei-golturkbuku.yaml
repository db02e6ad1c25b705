title: Bodrum Golturkbuku (dieturkei.com)
url: https://dieturkei.com/de/travel/bodrum-golturkbuku.aspx
retrieved: 2027-01-11
