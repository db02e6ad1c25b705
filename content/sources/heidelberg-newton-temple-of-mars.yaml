title: C. T. Newton, A History of Discoveries at Halicarnassus, p. 317 (Heidelberg University Library)
url: https://digi.ub.uni-heidelberg.de/diglit/newton1862bd2/0335?ui_lang=eng
retrieved: 2027-01-11
publishedYear: 1862
