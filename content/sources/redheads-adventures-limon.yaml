title: 'Limon: A Hidden Gem in a Gem of a Country (The Redhead’s Adventures)'
url: http://www.theredheadsadventures.com/2012/07/limon-hidden-gem-in-gem-in-country.html
retrieved: 2027-01-11
publishedYear: 2012
