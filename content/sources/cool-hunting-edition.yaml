title: The Bodrum EDITION (Cool Hunting)
url: https://coolhunting.com/travel/the-edition-bodrum/
retrieved: 2027-01-11
