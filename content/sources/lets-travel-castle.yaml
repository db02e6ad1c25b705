title: 'Bodrum Castle Guide: Tips For Visiting (letstraveltoturkiye.com)'
url: https://letstraveltoturkiye.com/bodrum-castle-guide/
retrieved: 2027-01-11
publishedYear: 2024
