title: 'Turkey: where East meets West (milesmorgantravel.co.uk)'
url: https://milesmorgantravel.co.uk/blog/turkey-where-east-meets-west
retrieved: 2027-01-11
