title: Bodrum’da şimdi de “korsan taksi” krizi (Sacit Aslan)
url: https://sacitaslan.com/bodrumda-simdi-de-korsan-taksi-krizi-haberi-585275
retrieved: 2027-01-11
