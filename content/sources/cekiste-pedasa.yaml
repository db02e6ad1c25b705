title: Pedasa (Çekişte)
url: https://www.cekiste.com/pedasa
retrieved: 2027-01-11
