title: Der Hafen von Bodrum begrüßt den ersten Aufruf des Jahres (Schiffsradar)
url: https://schiffsradar.org/der-hafen-von-bodrum-begruesst-den-ersten-aufruf-des-jahres
retrieved: 2027-01-11
