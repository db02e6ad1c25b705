category: nightlife
areaId: bodrum-town
lat: 37.0329
lon: 27.4308
coordinateSource: >-
  Google Places export ChIJsWAj8kFsvhQRHj1S9yF8C6Q, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Mandalin
  de: Mandalin
  tr: Mandalin
  ru: Mandalin
  zh-Hans: Mandalin
description:
  en: >-
    A late venue for live music and cocktails in the lanes just east of the castle. Its listed nights are Friday and Saturday, so check the programme before going on another day.
  de: >-
    Ein Nachtlokal für Livemusik und Cocktails in den Gassen gleich östlich der Burg. Angegeben sind Freitag und Samstag; prüfen Sie an anderen Tagen vorher das Programm.
  tr: >-
    Kalenin hemen doğusundaki sokaklarda, canlı müzik ve kokteyl için gidilen bir gece mekânı. Cuma ve cumartesi açık görünüyor; başka bir gün gidecekseniz önce programa bakın.
  ru: >-
    Ночное заведение с живой музыкой и коктейлями в переулках сразу к востоку от замка. В расписании указаны пятница и суббота, поэтому в другие дни сначала проверьте программу.
  zh-Hans: >-
    城堡东侧小巷里的深夜场所，有现场音乐和鸡尾酒。公布的营业日为周五和周六，其他日子前往请先查看节目安排。
sourceIds: [sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [nightlife-live-music]
defaultVisitMinutes: 150
hoursText:
  en: >-
    Friday and Saturday 22:00–04:00, as listed in 2026.
  de: >-
    Freitag und Samstag 22:00–04:00 Uhr, Stand 2026.
  tr: >-
    Cuma ve cumartesi 22:00–04:00 (2026 bilgisi).
  ru: >-
    В пятницу и субботу 22:00–04:00, по данным 2026 года.
  zh-Hans: >-
    周五和周六 22:00–04:00（2026年信息）。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '22:00', closes: '04:00', weekdays: [friday, saturday] }
