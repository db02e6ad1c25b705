title: Exploring the Bodrum Peninsula
url: https://www.tuseta.com/en/blog
retrieved: 2027-01-11
