title: Die türkische Ägäisstadt Gümbet
url: https://tuerkei.cc/staedte-tuerkische-aegaeis/guembet
retrieved: 2027-01-11
