title: 'Bodrum Day Two: a boat trip (Particles to Crumbs)'
url: http://particlestocrumbs.blogspot.com/2008/08/bodrum-day-two.html
retrieved: 2027-01-11
publishedYear: 2008
