title: Bodrum Kızılağaç Arenası'nda 150 deve kıyasıya güreşti
url: https://www.turkiyeturizm.com/mobi/bodrum-kizilagac-arenasinda-150-deve-kiyasiya-guresti-68389h.htm
retrieved: 2027-01-11
publishedYear: 2022
