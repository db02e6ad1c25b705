title: Yalikavak (The Long Summer)
url: https://thelongsummer.com/blog/yalikavak
retrieved: 2027-01-11
