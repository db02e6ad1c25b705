title: Bodrum EDITION review (inkl)
url: https://inkl.com/news/bodrum-edition-review-is-this-summer-2024-s-coolest-hotel
retrieved: 2027-01-11
publishedYear: 2024
