title: 'Tatil Gezi Yerleri: Göltürkbükü'
url: https://ztatil.com/turkiye/ege/mugla/ilce/bodrum/golturkbuku
retrieved: 2027-01-11
