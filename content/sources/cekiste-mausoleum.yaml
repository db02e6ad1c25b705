title: Bodrum Mausoleum Museum (Çekiste)
url: https://www.cekiste.com/bodrum-mausoleion-anit-muzesi
retrieved: 2027-01-11
