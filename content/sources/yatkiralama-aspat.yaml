title: Aspat Bay (yatkiralama.com)
url: https://yatkiralama.com/en/bodrum/places/aspat-bay-1183
retrieved: 2027-01-11
