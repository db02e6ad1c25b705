title: Kos to Bodrum (travellingtruran.co.uk)
url: https://travellingtruran.co.uk/439215662/440998258
retrieved: 2027-01-11
