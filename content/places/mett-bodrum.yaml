category: hotel
areaId: bodrum-town
lat: 37.0241
lon: 27.4153
coordinateSource: >-
  Google Places export ChIJqVpIA2JtvhQRHEuqj5n7bz8, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: METT Hotel & Beach Resort
  de: METT Hotel & Beach Resort
  tr: METT Hotel & Beach Resort
  ru: METT Hotel & Beach Resort
  zh-Hans: METT Hotel & Beach Resort
description:
  en: >-
    A five-star beach hotel with 72 rooms on the windmill headland, just west of Bodrum’s harbour.
  de: >-
    Ein Fünf-Sterne-Strandhotel mit 72 Zimmern auf der Landzunge der Windmühlen, gleich westlich des Hafens von Bodrum.
  tr: >-
    Bodrum limanının hemen batısında, Değirmenler mevkiinde 72 odalı, beş yıldızlı bir plaj oteli.
  ru: >-
    Пятизвёздочный пляжный отель на 72 номера на мысе с ветряными мельницами, сразу к западу от гавани Бодрума.
  zh-Hans: >-
    一家有72间客房的五星级海滩酒店，位于博德鲁姆港西侧的风车岬角上。
sourceIds: [bodrum-otel-register, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-beach-resort]
defaultVisitMinutes: 60
phone: '+90 252 316 48 48'
priceText:
  en: >-
    About US$480 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 480 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 480 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 480 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为480美元。价格因日期和房型而异。
