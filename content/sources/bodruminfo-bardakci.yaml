title: Bardakçı Beach (bodruminfo.org)
url: http://www.bodruminfo.org/bardakci-beach.html/
retrieved: 2027-01-11
