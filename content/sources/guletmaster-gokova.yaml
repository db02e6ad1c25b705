title: Bodrum - Gokova - Bodrum itinerary (guletmaster.com)
url: https://guletmaster.com/destinations/turkey-sample-itineraries/bodrum-gokova-bodrum
retrieved: 2027-01-11
