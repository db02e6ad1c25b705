title: Visit Bodrum Town (Greek Islands Booking)
url: https://www.greekislandsbooking.com/en/islands/bodrum/bodrum-town/
retrieved: 2027-01-11
