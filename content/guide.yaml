version: 1
publishedAt: 2027-01-11T00:00:00Z
heroPicture: home-hero
