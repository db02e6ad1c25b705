title: Muttaş airport buses (Muğla Metropolitan Municipality, in Turkish)
url: https://www.mugla.bel.tr/haber/muttas-havalimanlarina-4-milyon-304-bin-yolcu-tasidi
retrieved: 2027-01-11
publishedYear: 2022
