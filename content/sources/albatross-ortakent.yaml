title: Ortakent and Yahşi (Bodrum Albatross, in German)
url: https://bodrum-albatross.com/de/bodrum-regionen/ortakent-yahsi-de.html
retrieved: 2027-01-11
