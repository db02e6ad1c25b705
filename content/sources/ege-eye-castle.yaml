title: Bodrum Castle and Museum (The Ege Eye)
url: https://theegeeye.com/bodrum-castle-and-museum-chris-drum-berkaya/
retrieved: 2027-01-11
publishedYear: 2022
