title: Sizzling Bodrum (Perking the Pansies)
url: https://perkingthepansies.com/2011/06/26/sizzling-bodrum/
retrieved: 2027-01-11
publishedYear: 2011
