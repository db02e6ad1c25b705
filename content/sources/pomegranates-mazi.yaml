title: 'Mazi, Bodrum: eat at Kayabasi Restaurant and swim afterwards'
url: http://pomegranatesandgrapes.com/2015/08/21/mazi-bodrum-eat-at-kayabasi-restaurant-and-swim-afterwards/
retrieved: 2027-01-11
publishedYear: 2015
