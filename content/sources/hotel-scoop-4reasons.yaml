title: '4reasons Hotel, Yalıkavak (Hotel Scoop)'
url: https://hotel-scoop.com/?p=9278
retrieved: 2027-01-11
