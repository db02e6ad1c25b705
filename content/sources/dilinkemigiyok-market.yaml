title: Turgutreis pazarı
url: https://dilinkemigiyok.blogspot.com/2016/04/turgut-reis-pazar.html
retrieved: 2027-01-11
publishedYear: 2016
