category: service
areaId: bodrum-town
lat: 37.0348
lon: 27.4318
coordinateSource: >-
  Google Places export ChIJ_1Ko1EFsvhQR3P9pZBJXqZ4, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json; anchor. Position of the Maritime Museum; two sources (2012, 2015) put the PTT directly opposite.
coordinateLicense: unlicensed
name:
  en: Bodrum Post Office
  de: Postamt Bodrum
  tr: Bodrum PTT
  ru: Почта Бодрума
  zh-Hans: 博德鲁姆邮局
description:
  en: >-
    The town’s post office, signed PTT, faces the Maritime Museum on the main street down to the harbour (as of 2015).
  de: >-
    Das Postamt der Stadt, als PTT ausgeschildert, liegt dem Schifffahrtsmuseum gegenüber an der Hauptstraße zum Hafen (Stand 2015).
  tr: >-
    Bodrum PTT’si, limana inen ana caddede Deniz Müzesi’nin karşısındadır (2015 bilgisi).
  ru: >-
    Городская почта с вывеской PTT стоит напротив Морского музея на главной улице, ведущей к гавани (по данным 2015 года).
  zh-Hans: >-
    城里的邮局挂着 PTT 标志，位于通往港口的主街上，正对海事博物馆（2015年信息）。
sourceIds: [backtobodrum-maritime-museum]
lastChecked: 2027-01-11
pictures: [service-town-office]
defaultVisitMinutes: 15
