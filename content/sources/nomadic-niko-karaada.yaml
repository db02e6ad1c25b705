title: Karaada (Nomadic Niko)
url: https://nomadicniko.com/2022/06/11/karaada
retrieved: 2027-01-11
publishedYear: 2022
