title: Paradise Bay, Bodrum’s hidden beauty (Bodrum Dergi, in Turkish)
url: https://bodrumdergi.com/post/bodrum-un-saklı-güzelliği-cennet-koyu
retrieved: 2027-01-11
