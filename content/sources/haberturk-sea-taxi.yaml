title: Bodrum'da deniz taksiye büyük ilgi
url: https://www.haberturk.com/mugla-haberleri/79252369-bodrumda-deniz-taksiye-buyuk-ilgi
retrieved: 2027-01-11
publishedYear: 2020
