title: An island and a ruined church in Bodrum (Yalçın Güran, in Turkish)
url: http://www.yalcinguran.com/2009/06/bodrumda-bir-ada-ile-bir-kilise-yikintisi/
retrieved: 2027-01-11
publishedYear: 2009
