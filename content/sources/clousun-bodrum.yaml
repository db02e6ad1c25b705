title: Bodrum, das St. Tropez der Türkei
url: https://clousun.de/bodrum-das-st-tropez-der-tuerkei/
retrieved: 2027-01-11
