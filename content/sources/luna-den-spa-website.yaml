title: Luna Den Spa’s website (copy on GitHub)
url: https://github.com/lunadenspabodrum/luna-den-spa-bodrum
retrieved: 2027-01-11
publishedYear: 2026
