category: restaurant
areaId: golturkbuku
lat: 37.1284
lon: 27.4113
coordinateSource: >-
  Michelin Guide row "Hakkasan Bodrum", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Hakkasan Bodrum
  de: Hakkasan Bodrum
  tr: Hakkasan Bodrum
  ru: Hakkasan Bodrum
  zh-Hans: Hakkasan Bodrum
description:
  en: >-
    The Cantonese chain’s Bodrum branch sits in the open air over the water at the Mandarin Oriental. Lobster dim sum and honey-glazed sea bass are typical of the menu. It is a place for a dressed-up evening, and tables need reserving.
  de: >-
    Der Bodrumer Ableger der kantonesischen Kette liegt unter freiem Himmel über dem Wasser im Mandarin Oriental. Hummer-Dim-Sum und Wolfsbarsch mit Honigglasur sind typisch für die Karte. Ein Ort für einen eleganten Abend; reservieren Sie einen Tisch.
  tr: >-
    Kanton mutfağı zincirinin Bodrum şubesi, Mandarin Oriental’da suyun üzerinde, açık havada hizmet veriyor. Istakozlu dim sum ve bal soslu levrek, menünün tipik tabakları. Şık bir akşam için uygundur; masa ayırtmak gerekir.
  ru: >-
    Бодрумский филиал кантонской сети расположен под открытым небом над водой в отеле Mandarin Oriental. Для меню типичны димсамы с лобстером и сибас в медовой глазури. Сюда принято приходить нарядными, а столик нужно бронировать.
  zh-Hans: >-
    这家粤菜连锁餐厅的博德鲁姆分店位于 Mandarin Oriental 酒店，露天建在水上。代表菜有龙虾点心和蜜汁海鲈鱼。适合盛装赴约的夜晚，需提前订位。
sourceIds: [michelin-hakkasan-bodrum, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [restaurant-seafront]
defaultVisitMinutes: 120
phone: '+90 252 311 26 49'
website: https://hakkasan.com/bodrum/
hoursText:
  en: >-
    Daily 18:00–01:00 in 2026. Hours can change with the season.
  de: >-
    Täglich 18:00–01:00 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Her gün 18:00–01:00 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    Ежедневно 18:00–01:00, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    每天 18:00–01:00（2026年信息）。营业时间可能随季节调整。
priceText:
  en: >-
    Michelin price band 4 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 4 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 4.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 4 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第4档（共4档，第4档最高）。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '18:00', closes: '01:00' }
