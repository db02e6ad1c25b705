title: Lelegian Path (Back to Bodrum)
url: https://backtobodrum.blogspot.com/search/label/Lelegian%20Path
retrieved: 2027-01-11
