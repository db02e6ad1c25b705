title: Boat trip to Orak Island (Explorevia, in Italian)
url: https://www.explorevia.com/it/turchia/bodrum-orak-island-gita-in-barca-con-bagni-pranzo-e-relax_p-385860?ct=b
retrieved: 2027-01-11
