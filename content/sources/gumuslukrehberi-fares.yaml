title: Muğla'da toplu taşımaya zam geldi
url: http://gumuslukrehberi.com/gumusluk-haber-1.html
retrieved: 2027-01-11
