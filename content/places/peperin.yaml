category: restaurant
areaId: bodrum-town
lat: 37.0385
lon: 27.4335
coordinateSource: >-
  Michelin Guide row "Peperin", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Peperin
  de: Peperin
  tr: Peperin
  ru: Peperin
  zh-Hans: Peperin
description:
  en: >-
    Diners sit around a large pepper tree in an old-town courtyard. The seasonal menu gives vegetarians plenty of choice, and there is Bodrum mandarin sorbet to finish. It is popular, so reserve.
  de: >-
    Die Gäste sitzen in einem Altstadthof rund um einen großen Pfefferbaum. Die saisonale Karte bietet Vegetariern viel Auswahl, zum Abschluss gibt es Sorbet aus Bodrum-Mandarinen. Das Lokal ist beliebt, reservieren Sie also.
  tr: >-
    Konuklar, eski mahalledeki bir avluda büyük bir yalancı karabiber ağacının çevresinde oturuyor. Mevsimlik menüde vejetaryenler için bol seçenek, kapanış için de Bodrum mandalinası sorbesi var. Çok tercih edildiğinden rezervasyon yaptırın.
  ru: >-
    Гости сидят вокруг большого перечного дерева во дворике старого города. В сезонном меню много вегетарианских блюд, а на десерт подают сорбет из бодрумских мандаринов. Место популярное, поэтому бронируйте столик.
  zh-Hans: >-
    食客在老城的庭院里围着一棵大胡椒木而坐。餐厅按时令做菜，素食选择很多，餐后有博德鲁姆橘子雪葩。客人较多，请预订。
sourceIds: [michelin-peperin]
lastChecked: 2027-01-11
pictures: [restaurant-garden]
defaultVisitMinutes: 90
phone: '+90 540 744 48 48'
website: https://peperinbodrum.com/
priceText:
  en: >-
    Michelin price band 3 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 3 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 3.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 3 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第3档（共4档，第4档最高）。
