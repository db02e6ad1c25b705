title: Ancient Myndos (Blue Velvet)
url: https://blue-velvet-exploring-the-world.blogspot.com/2015/04/ancient-myndos.html
retrieved: 2027-01-11
publishedYear: 2015
