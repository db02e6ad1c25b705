title: Kargı (Camel) Cove anchorage
url: https://sail-friend.club/listings/kargi-camel-cove-anchorage/
retrieved: 2027-01-11
