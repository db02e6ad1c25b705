title: Festivals and open bazaars in Bodrum (bodrum.org)
url: https://www.bodrum.org/listingview.php?listingID=50
retrieved: 2027-01-11
