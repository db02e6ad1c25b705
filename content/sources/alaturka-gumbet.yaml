title: Gümbet and its Aquarium (Alaturka, in German)
url: https://alaturka.info/de/tuerkei/tuerkische-aegaeis/130-die-ortschaft-guembet
retrieved: 2027-01-11
