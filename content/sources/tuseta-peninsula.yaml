title: Exploring the Bodrum Peninsula (tuseta.com)
url: https://www.tuseta.com/en/blog
retrieved: 2027-01-11
