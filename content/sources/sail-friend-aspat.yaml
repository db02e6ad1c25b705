title: Aspat Cove anchorage
url: https://sail-friend.club/listings/aspat-cove-achorage/
retrieved: 2027-01-11
