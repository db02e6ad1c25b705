category: restaurant
areaId: gumusluk
lat: 37.0591
lon: 27.2356
coordinateSource: >-
  Michelin Guide row "Sia Eli", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Sia Eli
  de: Sia Eli
  tr: Sia Eli
  ru: Sia Eli
  zh-Hans: Sia Eli
description:
  en: >-
    Olive gardens a short way from the sea in Gümüşlük surround this open-air restaurant. It is a place for dinner for two, with lounge music, cocktails and an international menu that runs from ceviche to red mullet tempura.
  de: >-
    Olivengärten unweit des Meeres umgeben dieses Freiluftrestaurant in Gümüşlük. Ein Ort für ein Abendessen zu zweit, mit Loungemusik, Cocktails und einer internationalen Karte von Ceviche bis Rotbarben-Tempura.
  tr: >-
    Bu açık hava restoranı, Gümüşlük’te denize yakın zeytinli bahçelerin içinde. Lounge müziği, kokteylleri ve ceviche’den barbun tempuraya uzanan dünya mutfağıyla çiftlere uygundur.
  ru: >-
    Этот ресторан под открытым небом окружён оливковыми садами недалеко от моря в Гюмюшлюке. Он подойдёт парам: лаунж-музыка, коктейли и интернациональное меню от севиче до темпуры из барабульки.
  zh-Hans: >-
    这家露天餐厅位于居米什吕克离海不远的橄榄园中。适合情侣，有休闲音乐、鸡尾酒，以及从酸橘汁腌鱼到红鲻鱼天妇罗的各国菜式。
sourceIds: [michelin-sia-eli]
lastChecked: 2027-01-11
pictures: [restaurant-garden]
defaultVisitMinutes: 120
phone: '+90 530 270 13 13'
priceText:
  en: >-
    Michelin price band 2 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 2 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 2.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 2 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第2档（共4档，第4档最高）。
