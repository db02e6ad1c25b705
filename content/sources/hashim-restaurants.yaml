title: Bodrum's best-loved restaurants
url: https://hashimproperty.com/blog/turkish-cuisine-bodrum-s-best-loved-restaurants
retrieved: 2027-01-11
