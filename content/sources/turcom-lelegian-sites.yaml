title: Other Sites of Myndos (Turcom)
url: https://turcom.net/other-sites-of-myndos/
retrieved: 2027-01-11
