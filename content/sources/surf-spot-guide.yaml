title: Windsurfing guide to Bodrum and Datça (Surf magazine, in German)
url: https://doczz.net/doc/5827552/meltemi-und-dolce-vita-in-bodrum-und-dacta
retrieved: 2027-01-11
publishedYear: 2012
