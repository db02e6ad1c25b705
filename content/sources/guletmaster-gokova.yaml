title: Bodrum - Gokova - Bodrum itinerary
url: https://guletmaster.com/destinations/turkey-sample-itineraries/bodrum-gokova-bodrum
retrieved: 2027-01-11
