title: Bodrum Antique Theatre (Travel S Helper)
url: https://travelshelper.com/turkey/places-in-turkey/bodrum-antique-theatre
retrieved: 2027-01-11
