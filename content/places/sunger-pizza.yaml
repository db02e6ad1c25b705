category: restaurant
areaId: bodrum-town
lat: 37.035
lon: 27.4221
coordinateSource: >-
  Google Places export ChIJK1pjc0ZsvhQRCDNnqAf8UHE, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Sünger Pizza
  de: Sünger Pizza
  tr: Sünger Pizza
  ru: Sünger Pizza
  zh-Hans: Sünger Pizza
description:
  en: >-
    An informal, long-running pizzeria on the promenade by Bodrum’s marina. It gets busy enough for customers to spill onto the pavement; there are more tables on the roof terrace.
  de: >-
    Eine zwanglose, alteingesessene Pizzeria an der Promenade bei der Marina von Bodrum. Oft ist so viel los, dass die Gäste bis auf den Gehweg sitzen; weitere Tische gibt es auf der Dachterrasse.
  tr: >-
    Bodrum marinasının yanında, sahil yolunda yıllardır hizmet veren rahat bir pizzacı. Kalabalık zaman zaman kaldırıma taşar; çatı terasında da masalar vardır.
  ru: >-
    Простая пиццерия, много лет работающая на набережной у марины Бодрума. Гостей бывает столько, что они занимают и тротуар; есть ещё столики на крыше.
  zh-Hans: >-
    博德鲁姆游艇码头旁滨海大道上一家经营多年的休闲披萨店。繁忙时客人会一直坐到人行道上；屋顶露台也有餐桌。
sourceIds: [pansies-promenade, thoroughly-good-sunger, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [restaurant-pizza-oven]
defaultVisitMinutes: 60
hoursText:
  en: >-
    Daily 08:00–23:00 in 2026. Hours can change with the season.
  de: >-
    Täglich 08:00–23:00 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Her gün 08:00–23:00 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    Ежедневно 08:00–23:00, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    每天 08:00–23:00（2026年信息）。营业时间可能随季节调整。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '08:00', closes: '23:00' }
