title: Getting sick in Turkey (One Truth)
url: http://blue-room.com/onetruth/archive/2010/10/getting-sick-in.html
retrieved: 2027-01-11
publishedYear: 2010
