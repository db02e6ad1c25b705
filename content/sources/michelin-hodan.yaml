title: Hodan Yalıkavak (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/hodan-yal%C4%B1kavak
retrieved: 2027-01-11
