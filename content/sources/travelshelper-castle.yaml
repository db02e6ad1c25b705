title: Bodrum Castle (Travel S Helper)
url: https://travelshelper.com/turkey/places-in-turkey/bodrum-castle
retrieved: 2027-01-11
publishedYear: 2025
