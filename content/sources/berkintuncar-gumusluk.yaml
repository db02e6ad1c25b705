title: Gümüşlük (berkintuncar.com)
url: http://www.berkintuncar.com/gumusluk/
retrieved: 2027-01-11
