title: Bodrum'un Saklı Güzelliği "Cennet Koyu"
url: https://bodrumdergi.com/post/bodrum-un-saklı-güzelliği-cennet-koyu
retrieved: 2027-01-11
