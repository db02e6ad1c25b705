title: Tavşan Adası/Haseninsel, Gümüşlük (Travelamigos)
url: https://travelamigos.de/forum/türkei-reiseforum/reisetipps-türkei/12173-tavşan-adası-haseninsel-gümüşlük/?s=cdf069ece11748133aaadbd76c179b58e8c8ffd0
retrieved: 2027-01-11
publishedYear: 2013
