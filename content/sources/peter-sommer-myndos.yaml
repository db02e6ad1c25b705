title: Reflections on Myndos (Peter Sommer Travels)
url: https://www.petersommer.com/blog/archaeology-history/reflections-on-myndos
retrieved: 2027-01-11
