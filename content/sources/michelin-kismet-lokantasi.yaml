title: Kısmet Lokantası (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/k%C4%B1smet-lokantas%C4%B1
retrieved: 2027-01-11
