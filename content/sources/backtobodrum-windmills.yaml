title: Bodrum Windmills and the Wind of Change
url: https://backtobodrum.blogspot.com/2014/03/bodrum-windmills-and-wind-of-change.html?showComment=1393828265650
retrieved: 2027-01-11
publishedYear: 2014
