title: Limon Cafe, Gümüşlük (Mr Food and Travel)
url: https://mrfoodandtravel.com/limon-cafe-guemuesluek
retrieved: 2027-01-11
