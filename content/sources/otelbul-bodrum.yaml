title: Bodrum Bodrum diye diye!
url: https://www.otelbul.org/bodrum-bodrum-diye-diye/
retrieved: 2027-01-11
publishedYear: 2009
