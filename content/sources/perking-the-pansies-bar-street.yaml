title: Bodrum, A Town of Two Halves (Perking the Pansies)
url: https://perkingthepansies.com/2011/05/31/bodrum-a-town-of-two-halves/
retrieved: 2027-01-11
publishedYear: 2011
