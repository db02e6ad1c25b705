title: Bodrum gets its Maritime Museum (Kent Haber, in Turkish)
url: http://www.kenthaber.com/ege/mugla/Haber/Genel/Normal/bodrum-deniz-muzesine-kavusuyor/a1317de5-703a-45a1-a6d8-6a98a8bdd169
retrieved: 2027-01-11
publishedYear: 2011
