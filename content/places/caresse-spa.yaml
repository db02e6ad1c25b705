category: wellness
areaId: gumbet
lat: 37.0223
lon: 27.3912
coordinateSource: >-
  Michelin Guide row "Barbarossa", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv; anchor. Position of the on-site restaurant Barbarossa.
coordinateLicense: unlicensed
name:
  en: Caresse Spa
  de: Caresse Spa
  tr: Caresse Spa
  ru: Caresse Spa
  zh-Hans: Caresse Spa
description:
  en: >-
    The spa of the Caresse resort, on the coast between Gümbet and Bitez. If you are not staying there, phone the hotel to ask about a visit.
  de: >-
    Das Spa des Resorts Caresse an der Küste zwischen Gümbet und Bitez. Wenn Sie nicht dort wohnen, fragen Sie telefonisch im Hotel nach einem Besuch.
  tr: >-
    Gümbet ile Bitez arasındaki kıyıda, Caresse otelinin spası. Otelde kalmıyorsanız ziyaret için önce telefonla bilgi alın.
  ru: >-
    Спа курорта Caresse на побережье между Гюмбетом и Битезом. Если вы живёте не здесь, узнайте о посещении по телефону отеля.
  zh-Hans: >-
    Caresse 度假酒店的水疗中心，位于古姆贝特与比泰兹之间的海岸。非住店客人请先致电酒店询问能否前往。
sourceIds: [bodrum-otel-register, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [wellness-indoor-pool]
defaultVisitMinutes: 90
phone: '+90 252 311 36 36'
