title: The best venues of the summer (Vatan, in Turkish)
url: http://www.gazetevatan.com/onur-gulmek-864397-yazar-yazisi-yazin-sampiyonlari-/
retrieved: 2027-01-11
