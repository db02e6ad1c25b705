title: 'Gümüşlük: Jewel of the Bodrum Peninsula'
url: https://turkeyfromtheinside.com/?p=1214
retrieved: 2027-01-11
