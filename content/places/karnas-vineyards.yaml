category: restaurant
areaId: guvercinlik
lat: 37.1543
lon: 27.6546
coordinateSource: >-
  Michelin Guide row "Karnas Vineyards", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Karnas Vineyards
  de: Karnas Vineyards
  tr: Karnas Vineyards
  ru: Karnas Vineyards
  zh-Hans: Karnas Vineyards
description:
  en: >-
    A family wine estate inland at Çömlekçi, with a terrace above the vines. The set menus draw on its own garden, olive oil and vine leaves. Ask to see the cellars, where you can buy bottles to take away.
  de: >-
    Ein Familienweingut im Hinterland bei Çömlekçi, mit Terrasse über den Reben. Die Menüs greifen auf den eigenen Garten, eigenes Olivenöl und eigene Weinblätter zurück. Fragen Sie nach einem Besuch im Keller, wo Sie auch Flaschen kaufen können.
  tr: >-
    İç kesimdeki Çömlekçi’de, bağlara bakan terası olan bir aile bağı. Sabit menülerde kendi bahçesinin ürünleri, zeytinyağı ve asma yaprakları kullanılıyor. Şarap da satın alabileceğiniz mahzeni gezmek istediğinizi söyleyin.
  ru: >-
    Семейная винодельня в Чёмлекчи, вдали от побережья, с террасой над виноградником. Для сет-меню берут продукты из своего огорода, своё оливковое масло и виноградные листья. Попросите показать погреба, где можно купить вино с собой.
  zh-Hans: >-
    位于内陆 Çömlekçi 村的家族酒庄，露台俯瞰葡萄园。套餐选用自家菜园的食材、橄榄油和葡萄叶。可以请店家带您参观酒窖，并在那里买酒带走。
sourceIds: [michelin-karnas-vineyards]
lastChecked: 2027-01-11
pictures: [restaurant-vineyard]
defaultVisitMinutes: 150
phone: '+90 530 290 63 96'
website: https://karnasvineyards.com/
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
