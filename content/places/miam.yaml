category: restaurant
areaId: golturkbuku
lat: 37.1282
lon: 27.3775
coordinateSource: >-
  Google Places export ChIJzVDASMJvvhQRYhkIN-ynA6A, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Miam
  de: Miam
  tr: Miam
  ru: Miam
  zh-Hans: Miam
description:
  en: >-
    A restaurant and bar in a calmer corner of Türkbükü, across the bridge. Come for dinner, or for music and a drink with room to move.
  de: >-
    Restaurant und Bar in einer ruhigeren Ecke von Türkbükü, jenseits der Brücke. Man kommt zum Abendessen oder für Musik und einen Drink ohne Gedränge.
  tr: >-
    Türkbükü’nde köprünün öbür tarafında, daha sakin bir köşede restoran ve bar. Akşam yemeği ya da sıkışmadan müzik eşliğinde bir içki için gelinir.
  ru: >-
    Ресторан и бар в сравнительно тихом уголке Тюркбюкю, за мостом. Сюда приходят поужинать или выпить под музыку без толчеи.
  zh-Hans: >-
    一家餐厅兼酒吧，位于图尔克布库桥另一侧较安静的角落。可以来吃晚餐，或在不拥挤的环境里听着音乐喝一杯。
sourceIds: [b-lure-bodrum, vatan-summer-venues, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [restaurant-seafront]
defaultVisitMinutes: 105
hoursText:
  en: >-
    Daily 10:00–01:00 in 2026. Hours can change with the season.
  de: >-
    Täglich 10:00–01:00 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Her gün 10:00–01:00 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    Ежедневно 10:00–01:00, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    每天 10:00–01:00（2026年信息）。营业时间可能随季节调整。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '10:00', closes: '01:00' }
