title: Rabbit Island Gumusluk (Gumusluk Villa)
url: https://gumuslukvilla.net/2009/05/10/rabbit-island-gumusluk/
retrieved: 2027-01-11
publishedYear: 2009
