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
    A nightclub in the middle of Gümbet, a resort packed with bars. It is a place for the end of the evening, as the doors open only at 22:00.
  de: >-
    Ein Nachtclub mitten in Gümbet, einem Ferienort voller Bars. Er eignet sich für den späten Abend, denn Einlass ist erst ab 22 Uhr.
  tr: >-
    Barlarla dolu Gümbet’in ortasında bir gece kulübü. Kapılar ancak 22.00’de açıldığı için gecenin son durağı olmaya uygundur.
  ru: >-
    Ночной клуб в центре Гюмбета, курорта со множеством баров. Сюда идут под конец вечера: двери открываются только в 22:00.
  zh-Hans: >-
    位于酒吧林立的度假区古姆贝特中心的一家夜店。22:00才开门，适合作为夜晚的最后一站。
sourceIds: [firstchoice-gumbet, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [nightlife-dance-floor]
defaultVisitMinutes: 180
hoursText:
  en: >-
    Daily 22:00–04:00, as listed in 2026.
  de: >-
    Täglich 22:00–04:00 Uhr, Stand 2026.
  tr: >-
    Her gün 22:00–04:00 (2026 bilgisi).
  ru: >-
    Ежедневно 22:00–04:00, по данным 2026 года.
  zh-Hans: >-
    每天 22:00–04:00（2026年信息）。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '22:00', closes: '04:00' }
