title: Website text (Luna Den Spa)
url: https://github.com/lunadenspabodrum/luna-den-spa-bodrum
retrieved: 2027-01-11
publishedYear: 2026
