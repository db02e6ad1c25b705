title: Bodrum Museum of Underwater Archaeology (Turcja w Sandałach, in Polish)
url: https://blog.turcjawsandalach.pl/content/muzeum-archeologii-podwodnej-w-bodrum
retrieved: 2027-01-11
