title: Meltemi und Dolce Vita in Bodrum und Datça
url: https://doczz.net/doc/5827552/meltemi-und-dolce-vita-in-bodrum-und-dacta
retrieved: 2027-01-11
publishedYear: 2012
