title: Mausoleum of Halicarnassus (Holiday Travel)
url: https://holidaytravel.cc/Article/travelguides/europe/turkey/201602/74987.html
retrieved: 2027-01-11
publishedYear: 2016
