title: About Gümbet Beach (Favorite Travel, in German)
url: https://favorite-travel.com/de-gumbet-beach-281
retrieved: 2027-01-11
