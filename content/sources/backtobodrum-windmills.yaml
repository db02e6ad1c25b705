title: Bodrum Windmills and the Wind of Change (backtobodrum.blogspot.com)
url: https://backtobodrum.blogspot.com/2014/03/bodrum-windmills-and-wind-of-change.html
retrieved: 2027-01-11
publishedYear: 2014
