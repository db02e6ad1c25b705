title: Türkbükü - kein Sommertraum
url: http://insidersailing.com/Revier/Turkbuku.php
retrieved: 2027-01-11
publishedYear: 2011
