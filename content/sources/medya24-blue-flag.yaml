title: Muğla'da 110 plaj mavi bayrakla tatilcileri karşılayacak
url: https://www.medya24.com/gundem/muglada-110-plaj-mavi-bayrakla-tatilcileri-karsilayacak/9435
retrieved: 2027-01-11
