title: Muğla'da halk plajları ücretsiz
url: https://www.muglagazetesi.com.tr/mugla-haberleri/muglada-halk-plajlari-ucretsiz-1-187959h
retrieved: 2027-01-11
