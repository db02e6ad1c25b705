title: Kargı (Camel) Cove anchorage (sail-friend.club)
url: https://sail-friend.club/listings/kargi-camel-cove-anchorage/
retrieved: 2027-01-11
