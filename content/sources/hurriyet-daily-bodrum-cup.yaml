title: Champions of 36th Bodrum Cup announced (hurriyetdailynews.com)
url: https://www.hurriyetdailynews.com/champions-of-36th-bodrum-cup-announced-202062
retrieved: 2027-01-11
publishedYear: 2024
