title: 'Checking In: Maçakizi, Bodrum, from Citizen Femme (Maçakızı)'
url: https://www.macakizi.com/macakizi-on-the-press/citizen-femme
retrieved: 2027-01-11
publishedYear: 2022
