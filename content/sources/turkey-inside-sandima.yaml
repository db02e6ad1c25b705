title: Sandıma (Turkey from the Inside)
url: http://turkeyfromtheinside.com/?p=3467
retrieved: 2027-01-11
