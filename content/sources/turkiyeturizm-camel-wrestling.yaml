title: 150 camels wrestle in Bodrum’s Kızılağaç arena (Türkiye Turizm, in Turkish)
url: https://www.turkiyeturizm.com/mobi/bodrum-kizilagac-arenasinda-150-deve-kiyasiya-guresti-68389h.htm
retrieved: 2027-01-11
publishedYear: 2022
