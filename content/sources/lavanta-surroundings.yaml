title: Around Yalıkavak (Lavanta Hotel, in Turkish)
url: http://www.lavanta.com/turkce/page.asp?id=7
retrieved: 2027-01-11
