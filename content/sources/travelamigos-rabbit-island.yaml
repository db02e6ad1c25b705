title: Rabbit Island, Gümüşlük (Travelamigos, in German)
url: https://travelamigos.de/forum/türkei-reiseforum/reisetipps-türkei/12173-tavşan-adası-haseninsel-gümüşlük/
retrieved: 2027-01-11
publishedYear: 2013
