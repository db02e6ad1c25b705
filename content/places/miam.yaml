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
    A restaurant and bar in a calmer corner of Türkbükü, across the bridge. It has been part of the village’s evening round of drinks and dinner since at least 2013.
  de: >-
    Restaurant und Bar in einer ruhigeren Ecke von Türkbükü, jenseits der Brücke. Spätestens seit 2013 gehört es im Ort zur abendlichen Runde aus Drinks und Essen.
  tr: >-
    Türkbükü’nde köprünün öbür tarafında, daha sakin bir köşede restoran ve bar. En az 2013’ten beri köyün akşam içkisi ve yemeği duraklarından biri.
  ru: >-
    Ресторан и бар в сравнительно тихом уголке Тюркбюкю, за мостом. Как минимум с 2013 года сюда заходят вечером выпить и поужинать.
  zh-Hans: >-
    一家餐厅兼酒吧，位于图尔克布库桥另一侧较安静的角落。至少从2013年起，它就是村里晚间小酌和用餐的去处之一。
sourceIds: [b-lure-bodrum, vatan-summer-venues, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [restaurant-seafront]
defaultVisitMinutes: 105
hoursText:
  en: >-
    Daily 10:00–01:00, as listed in 2026.
  de: >-
    Täglich 10:00–01:00 Uhr, Stand 2026.
  tr: >-
    Her gün 10:00–01:00 (2026 bilgisi).
  ru: >-
    Ежедневно 10:00–01:00, по данным 2026 года.
  zh-Hans: >-
    每天 10:00–01:00（2026年信息）。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '10:00', closes: '01:00' }
