title: Yalıkavak ve Lavanta'nın çevresi
url: http://www.lavanta.com/turkce/page.asp?id=7
retrieved: 2027-01-11
