title: Top Restaurants in Bodrum, Turkey (theculturetrip.com)
url: https://theculturetrip.com/asia/turkey/articles/top-6-restaurants-in-bodrum-turkey
retrieved: 2027-01-11
