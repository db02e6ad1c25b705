title: Unlicensed taxis in Bodrum (Sacit Aslan, in Turkish)
url: https://sacitaslan.com/bodrumda-simdi-de-korsan-taksi-krizi-haberi-585275
retrieved: 2027-01-11
