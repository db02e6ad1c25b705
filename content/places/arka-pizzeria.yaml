category: restaurant
areaId: bodrum-town
lat: 37.033
lon: 27.4356
coordinateSource: >-
  Michelin Guide row "Arka Ristorante Pizzeria", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Arka Ristorante Pizzeria
  de: Arka Ristorante Pizzeria
  tr: Arka Ristorante Pizzeria
  ru: Arka Ristorante Pizzeria
  zh-Hans: Arka Ristorante Pizzeria
description:
  en: >-
    A long-established trattoria with checked tablecloths and a terrace above the town beach. Neapolitan pizza, seafood risotto and a dozen house-made pastas have earned it a Michelin Bib Gourmand, the award for good food at modest prices.
  de: >-
    Eine alteingesessene Trattoria mit karierten Tischdecken und einer Terrasse über dem Stadtstrand. Neapolitanische Pizza, Meeresfrüchterisotto und ein Dutzend Gerichte mit hausgemachter Pasta brachten ihr den Bib Gourmand ein, Michelins Auszeichnung für gutes Essen zu moderaten Preisen.
  tr: >-
    Kareli masa örtüleri ve şehir plajına bakan terasıyla köklü bir trattoria. Napoli usulü pizzası, deniz ürünlü risottosu ve bir düzine ev yapımı makarnası, Michelin’in uygun fiyatlı iyi yemeğe verdiği Bib Gourmand ödülünü getirdi.
  ru: >-
    Давно работающая траттория с клетчатыми скатертями и террасой над городским пляжем. Неаполитанская пицца, ризотто с морепродуктами и дюжина блюд из домашней пасты принесли ей «Биб Гурман» — награду Michelin за хорошую еду по умеренным ценам.
  zh-Hans: >-
    一家经营多年的意式小馆，铺着格子桌布，露台下就是市区海滩。那不勒斯披萨、海鲜烩饭和十二款自制意面为它赢得了米其林必比登推介，即授予物美价廉餐厅的奖项。
sourceIds: [michelin-arka-pizzeria]
lastChecked: 2027-01-11
pictures: [restaurant-pizza-oven]
defaultVisitMinutes: 75
phone: '+90 252 316 28 57'
website: https://www.arkapizzeria.com/
priceText:
  en: >-
    Michelin price band 1 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 1 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 1.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 1 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第1档（共4档，第4档最高）。
