title: Pedasa (Çekiste)
url: https://www.cekiste.com/pedasa
retrieved: 2027-01-11
