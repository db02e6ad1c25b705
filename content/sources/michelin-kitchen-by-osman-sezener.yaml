title: Kitchen By Osman Sezener (Michelin Guide)
url: https://guide.michelin.com/en/mugla/bodrum_2806351/restaurant/kitchen-1208228
retrieved: 2027-01-11
