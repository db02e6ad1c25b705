title: Turkish diary dates 2018 (Turkish Connextions)
url: https://turkishconnextions.co.uk/turkish-diary-dates-2018
retrieved: 2027-01-11
publishedYear: 2018
