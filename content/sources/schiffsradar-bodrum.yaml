title: Bodrum’s port welcomes the first ship of the year (Schiffsradar, in German)
url: https://schiffsradar.org/der-hafen-von-bodrum-begruesst-den-ersten-aufruf-des-jahres
retrieved: 2027-01-11
