title: Bodrum Yarımadası'nı bir baştan bir başa gezmek - 1
url: https://gezeneren.blogspot.com/2026/01/bodrum-yarimadasini-bir-bastan-bir-basa.html
retrieved: 2027-01-11
publishedYear: 2026
