title: Turkey – Türkbükü or Göltürkbükü (capetownbuzz.com)
url: https://www.capetownbuzz.com/2019/08/25/turkey-turkbuku-or-golturkbuku/
retrieved: 2027-01-11
publishedYear: 2019
