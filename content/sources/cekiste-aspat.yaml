title: Aspat Bay (Çekiste)
url: https://www.cekiste.com/aspat-bay
retrieved: 2027-01-11
