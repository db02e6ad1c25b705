title: 'Mausoleum of Halicarnassus: Monument of King Mausolus (rotasenin.com)'
url: https://www.rotasenin.com/bodrum-mausoleum-of-halicarnassus/
retrieved: 2027-01-11
