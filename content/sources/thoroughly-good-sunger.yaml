title: Sunger Pizza (Thoroughly Good)
url: https://www.thoroughlygood.me/2008/09/30/sunger-pizza/
retrieved: 2027-01-11
publishedYear: 2008
