title: Bodrum, the St Tropez of Türkiye (Clousun, in German)
url: https://clousun.de/bodrum-das-st-tropez-der-tuerkei/
retrieved: 2027-01-11
