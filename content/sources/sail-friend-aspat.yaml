title: Aspat Cove anchorage (sail-friend.club)
url: https://sail-friend.club/listings/aspat-cove-achorage/
retrieved: 2027-01-11
