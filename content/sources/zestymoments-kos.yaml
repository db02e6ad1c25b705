title: Day Trip to the Birthplace of Hippokrates, Kos (zestymoments.com)
url: http://www.zestymoments.com/2011/07/day-trip-to-birthplace-of-hippokrates.html
retrieved: 2027-01-11
publishedYear: 2011
