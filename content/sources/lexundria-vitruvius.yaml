title: Vitruvius, On Architecture 2.8.11 (Lexundria)
url: https://lexundria.com/vitr/2.8.11/cf
retrieved: 2027-01-11
