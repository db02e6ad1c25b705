title: Bodrum beaches Travel Guide (worldtravelguide.net)
url: https://www.worldtravelguide.net/guides/europe/turkey/bodrum-beaches/
retrieved: 2027-01-11
