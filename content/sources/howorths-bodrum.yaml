title: Beautiful Bodrum (The Howorths)
url: https://thehoworths.com/2012/05/beautiful-bodrum
retrieved: 2027-01-11
publishedYear: 2012
