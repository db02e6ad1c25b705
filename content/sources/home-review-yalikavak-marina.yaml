title: 'Mediterranean Way: Yalıkavak Marina (Home Review)'
url: http://www.home-review.com/2014/09/mediterranean-way/
retrieved: 2027-01-11
publishedYear: 2014
