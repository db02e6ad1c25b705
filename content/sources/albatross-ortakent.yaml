title: Ortakent und Yahsi (Bodrum Albatross)
url: https://bodrum-albatross.com/de/bodrum-regionen/ortakent-yahsi-de.html
retrieved: 2027-01-11
