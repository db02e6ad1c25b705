title: The Bodrum peninsula from end to end, part 1 (Gezen Eren, in Turkish)
url: https://gezeneren.blogspot.com/2026/01/bodrum-yarimadasini-bir-bastan-bir-basa.html
retrieved: 2027-01-11
publishedYear: 2026
