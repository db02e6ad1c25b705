title: Press reviews (Maçakızı)
url: https://macakizi.com/macakizi-on-press
retrieved: 2027-01-11
