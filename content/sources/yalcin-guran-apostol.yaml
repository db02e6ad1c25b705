title: Bodrum’da bir ada ile bir kilise yıkıntısı (Yalçın Güran)
url: http://www.yalcinguran.com/2009/06/bodrumda-bir-ada-ile-bir-kilise-yikintisi/
retrieved: 2027-01-11
publishedYear: 2009
