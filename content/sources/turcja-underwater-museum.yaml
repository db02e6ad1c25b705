title: Muzeum Archeologii Podwodnej w Bodrum
url: https://blog.turcjawsandalach.pl/content/muzeum-archeologii-podwodnej-w-bodrum
retrieved: 2027-01-11
