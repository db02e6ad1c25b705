title: Gümüşlük (Berkin Tuncar, in Turkish)
url: http://www.berkintuncar.com/gumusluk/
retrieved: 2027-01-11
