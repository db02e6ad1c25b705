title: Bitez (Gezi Valizi)
url: https://www.gezivalizi.com/bitez-2
retrieved: 2027-01-11
