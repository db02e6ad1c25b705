title: 'Gümbet’s bar street prepares for the summer (Haberler.com, in Turkish)'
url: http://www.haberler.com/bodrum-yaz-sezonuna-hazirlaniyor-9484958-haberi/
retrieved: 2027-01-11
publishedYear: 2017
