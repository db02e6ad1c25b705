title: 'Sailing log: Ilıca Bükü (rumbalotte.net, in German)'
url: https://www.rumbalotte.net/tuerkiye-2009/kusadasi-bodrum/9-7-sapli-burnu/
retrieved: 2027-01-11
publishedYear: 2009
