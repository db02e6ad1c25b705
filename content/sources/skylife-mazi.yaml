title: Mazı (Skylife)
url: http://www.turkishairlines.com/en-cy/skylife/makaleler/2009/june/mazi
retrieved: 2027-01-11
publishedYear: 2009
