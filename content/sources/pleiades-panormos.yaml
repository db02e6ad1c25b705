title: Panormos (Küdür) (Pleiades)
url: https://pleiades.stoa.org/places/599865
retrieved: 2027-01-11
publishedYear: 2025
