title: Torba – einst Heimat der Mittelmeer-Mönchsrobbe
url: https://alaturka.info/de/tuerkei/tuerkische-aegaeis/124-torba/amp
retrieved: 2027-01-11
