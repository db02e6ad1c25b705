title: Bodrum Otogar yapım çalışmaları devam ediyor (timeturk.com)
url: https://www.timeturk.com/bodrum-otogar-yapim-calismalari-devam-ediyor/haber-1231914
retrieved: 2027-01-11
publishedYear: 2019
