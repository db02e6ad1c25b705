title: Gümüşlük - beautiful Bay and Rabbit Island (alaturka.info)
url: https://www.alaturka.info/en/turkey-country/aegean/mugla/1588-guemuesluek-2
retrieved: 2027-01-11
