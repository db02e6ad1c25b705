title: Zeki Müren Arts Museum (Naifçe, in Turkish)
url: https://naifce.blogspot.com/2014_09_05_archive.html
retrieved: 2027-01-11
publishedYear: 2014
