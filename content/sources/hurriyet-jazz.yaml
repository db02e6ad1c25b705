title: Bodrum ends the summer with jazz (Hürriyet, in Turkish)
url: http://www.hurriyet.com.tr/bodrum-yazi-cazla-kapatiyor-40565992
retrieved: 2027-01-11
publishedYear: 2017
