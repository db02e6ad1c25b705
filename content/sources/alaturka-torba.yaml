title: Torba, once home of the monk seal (Alaturka, in German)
url: https://alaturka.info/de/tuerkei/tuerkische-aegaeis/124-torba/amp
retrieved: 2027-01-11
