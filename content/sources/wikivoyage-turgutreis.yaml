title: Turgutreis (Wikivoyage)
url: https://en.wikivoyage.org/wiki/?oldid=4632277&title=Turgutreis
retrieved: 2027-01-11
publishedYear: 2023
