category: nightlife
areaId: gumbet
lat: 37.0337
lon: 27.4035
coordinateSource: >-
  Google Places export ChIJtZF5TEBsvhQRVgr_3kQko1M, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Posh Club
  de: Posh Club
  tr: Posh Club
  ru: Posh Club
  zh-Hans: Posh Club
description:
  en: >-
    One of the well-known clubs on Gümbet’s bar street, and a place for the end of the evening: the doors open only at 22:00.
  de: >-
    Einer der bekannten Clubs an der Barstraße von Gümbet und etwas für den späten Abend: Einlass ist erst ab 22 Uhr.
  tr: >-
    Gümbet Barlar Sokağı’nın tanınmış kulüplerinden biri; kapılar ancak 22:00’de açıldığı için gecenin son durağı olmaya uygundur.
  ru: >-
    Один из известных клубов на улице баров в Гюмбете. Сюда идут под конец вечера: двери открываются только в 22:00.
  zh-Hans: >-
    古姆贝特酒吧街上的知名夜店之一，22:00才开门，适合作为夜晚的最后一站。
sourceIds: [haberler-gumbet-bar-street, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [nightlife-dance-floor]
defaultVisitMinutes: 180
hoursText:
  en: >-
    Daily 22:00–04:00 in 2026. Hours can change with the season.
  de: >-
    Täglich 22:00–04:00 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Her gün 22:00–04:00 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    Ежедневно 22:00–04:00, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    每天 22:00–04:00（2026年信息）。营业时间可能随季节调整。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '22:00', closes: '04:00' }
