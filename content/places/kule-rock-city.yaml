category: nightlife
areaId: bodrum-town
lat: 37.0336
lon: 27.4333
coordinateSource: >-
  Google Places export ChIJMxkyaWpsvhQR7lX9oL0EJkQ, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Kule Rock City
  de: Kule Rock City
  tr: Kule Rock City
  ru: Kule Rock City
  zh-Hans: Kule Rock City
description:
  en: >-
    A rock bar on Bar Street that opens in the afternoon and keeps going until nearly dawn.
  de: >-
    Eine Rockbar an der Barstraße, die nachmittags öffnet und erst kurz vor Tagesanbruch schließt.
  tr: >-
    Barlar Sokağı’nda, öğleden sonra açılıp neredeyse şafağa kadar süren bir rock bar.
  ru: >-
    Рок-бар на улице баров, который открывается днём и работает почти до рассвета.
  zh-Hans: >-
    酒吧街上的一家摇滚酒吧，下午开门，一直营业到将近天亮。
sourceIds: [sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [nightlife-live-music]
defaultVisitMinutes: 120
hoursText:
  en: >-
    Daily 14:00–05:00 in 2026. Hours can change with the season.
  de: >-
    Täglich 14:00–05:00 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Her gün 14:00–05:00 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    Ежедневно 14:00–05:00, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    每天 14:00–05:00（2026年信息）。营业时间可能随季节调整。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '14:00', closes: '05:00' }
