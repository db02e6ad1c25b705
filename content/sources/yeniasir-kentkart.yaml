title: Muğla'da geçici Kentkart bilmecesi
url: https://www.yeniasir.com.tr/ege/mugla/2021/11/05/muglada-gecici-kentkart-bilmecesi
retrieved: 2027-01-11
publishedYear: 2021
