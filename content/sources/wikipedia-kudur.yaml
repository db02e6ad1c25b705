title: Küdür Peninsula (Wikipedia)
url: https://en.wikipedia.org/wiki/K%C3%BCd%C3%BCr_Peninsula
retrieved: 2027-01-11
