title: Let’s go to Kos by ferry (Efil Efil Dünya)
url: https://efilefildunya.com/en/post/let-s-go-to-kos-by-ferry-kalimera-may-2023
retrieved: 2027-01-11
publishedYear: 2023
