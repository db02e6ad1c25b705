title: Maçakızı in Travel + Leisure (macakizi.com)
url: https://www.macakizi.com/macakizi-on-the-press/travel-leisure
retrieved: 2027-01-11
