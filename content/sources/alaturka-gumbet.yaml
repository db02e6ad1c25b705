title: Die Ortschaft Gümbet und sein Aquarium
url: https://alaturka.info/de/tuerkei/tuerkische-aegaeis/130-die-ortschaft-guembet
retrieved: 2027-01-11
