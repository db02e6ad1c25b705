title: Public and religious holidays in Turkey (Istanbul Guide)
url: https://istanbulguide.com/listingview.php?listingID=12
retrieved: 2027-01-11
