category: marina
areaId: turgutreis
lat: 37.0018
lon: 27.2581
coordinateSource: >-
  Google Places export ChIJlQokr2ULvhQRx7mCdLOO8Zg, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: D-Marin Turgutreis
  de: D-Marin Turgutreis
  tr: D-Marin Turgutreis
  ru: Марина D-Marin Turgutreis
  zh-Hans: D-Marin 图尔古特雷斯游艇码头
aliases: [Turgutreis Marina, Марина Тургутрейса]
description:
  en: >-
    The marina at Turgutreis opened in the early 2000s and has about 550 berths. Its shops and cafés make an easy break on a tour of the west coast. Ferries leave from here for Kos, a crossing of 20 to 40 minutes.
  de: >-
    Die Marina von Turgutreis wurde Anfang der 2000er-Jahre eröffnet und hat rund 550 Liegeplätze. Ihre Läden und Cafés eignen sich für eine Pause auf einer Tour entlang der Westküste. Von hier fahren Fähren in 20 bis 40 Minuten nach Kos.
  tr: >-
    2000’lerin başında açılan Turgutreis marinası yaklaşık 550 tekne kapasitelidir. Mağazaları ve kafeleri, batı kıyısını gezerken rahat bir mola sağlar. Buradan kalkan feribotlar 20–40 dakikada Kos’a geçer.
  ru: >-
    Марина Тургутрейса открылась в начале 2000-х и рассчитана примерно на 550 судов. В её магазинах и кафе удобно сделать передышку в поездке по западному берегу. Отсюда ходят паромы на Кос, путь занимает от 20 до 40 минут.
  zh-Hans: >-
    图尔古特雷斯的游艇码头于21世纪初启用，约有550个泊位。码头内有商店和咖啡馆，游览西岸途中可在此小憩。前往科斯岛的渡轮从这里出发，航程20至40分钟。
sourceIds:
  [bodrumlife-marinas, dieturkei-turgutreis, discover-turkey-peninsula, zestymoments-kos, milesmorgan-turgutreis]
lastChecked: 2027-01-11
pictures: [d-marin-turgutreis]
defaultVisitMinutes: 45
guidance:
  - kind: transport
    text:
      en: >-
        Turgutreis is 20 km from Bodrum town, about 30 minutes by minibus.
      de: >-
        Turgutreis liegt 20 km von Bodrum entfernt, etwa 30 Minuten mit dem Minibus.
      tr: >-
        Turgutreis, Bodrum merkezine 20 km uzaklıktadır; dolmuşla yaklaşık 30 dakika sürer.
      ru: >-
        Тургутрейс находится в 20 км от Бодрума, примерно в 30 минутах на маршрутке.
      zh-Hans: >-
        图尔古特雷斯距博德鲁姆市区20公里，乘小巴约30分钟。
    sourceIds: [hurriyet-de-turgutreis, enjoy-bodrum-boat]
