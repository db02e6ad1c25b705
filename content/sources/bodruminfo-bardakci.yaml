title: Bardakçı Beach
url: http://www.bodruminfo.org/bardakci-beach.html/
retrieved: 2027-01-11
