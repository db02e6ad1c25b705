title: Cavalieri di San Giovanni
url: https://www.classtravel.it/2012/08/04/cavalieri-di-san-giovanni/
retrieved: 2027-01-11
publishedYear: 2012
