category: restaurant
areaId: yalikavak
lat: 37.115
lon: 27.311
coordinateSource: >-
  Michelin Guide row "Kitchen By Osman Sezener", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Kitchen by Osman Sezener
  de: Kitchen by Osman Sezener
  tr: Kitchen by Osman Sezener
  ru: Kitchen by Osman Sezener
  zh-Hans: Kitchen by Osman Sezener
description:
  en: >-
    The restaurant of The Bodrum EDITION holds one Michelin star for Osman Sezener’s modern Turkish cooking. Dishes are kept fairly simple, built on regional produce and herbs cut in the surrounding gardens. You can order à la carte, with the bay spread out below.
  de: >-
    Das Restaurant des Hotels The Bodrum EDITION trägt für Osman Sezeners moderne türkische Küche einen Michelin-Stern. Die Gerichte bleiben recht schlicht und setzen auf regionale Produkte und Kräuter aus den umliegenden Gärten. Sie können à la carte bestellen und blicken dabei über die Bucht.
  tr: >-
    The Bodrum EDITION’ın restoranı, Osman Sezener’in modern Türk mutfağıyla bir Michelin yıldızı taşıyor. Oldukça yalın tutulan tabaklar yöre ürünlerine ve çevredeki bahçelerden toplanan otlara dayanıyor. Koya tepeden bakarak alakart sipariş verebilirsiniz.
  ru: >-
    Ресторан отеля The Bodrum EDITION отмечен звездой Michelin за современную турецкую кухню Османа Сезенера. Блюда довольно простые, в их основе местные продукты и травы из окрестных садов. Заказывать можно по меню, любуясь бухтой внизу.
  zh-Hans: >-
    这家位于 The Bodrum EDITION 酒店内的餐厅凭 Osman Sezener 的现代土耳其菜获得米其林一星。菜式不求繁复，以本地食材和周围园中采摘的香草为主。可以单点，用餐时能俯瞰海湾。
sourceIds: [michelin-kitchen-by-osman-sezener, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [restaurant-fine-dining]
defaultVisitMinutes: 150
phone: '+90 252 311 31 35'
website: https://www.editionhotels.com/bodrum/restaurants-and-bars/kitchen/
hoursText:
  en: >-
    Daily 19:00–00:00 in 2026. Hours can change with the season.
  de: >-
    Täglich 19:00–00:00 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Her gün 19:00–00:00 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    Ежедневно 19:00–00:00, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    每天 19:00–00:00（2026年信息）。营业时间可能随季节调整。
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
    - { opens: '19:00', closes: '00:00' }
