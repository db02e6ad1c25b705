category: hotel
areaId: gundogan
lat: 37.1291
lon: 27.3354
coordinateSource: >-
  Google Places export ChIJy6bJFhVwvhQRM5gSLrr4xCM, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Liona Hotel
  de: Liona Hotel
  tr: Liona Hotel
  ru: Liona Hotel
  zh-Hans: Liona Hotel
description:
  en: >-
    A three-star hotel of 44 rooms in Gündoğan, for travellers who want the north coast without resort prices.
  de: >-
    Ein Drei-Sterne-Hotel mit 44 Zimmern in Gündoğan, für alle, die ohne Resortpreise an der Nordküste wohnen möchten.
  tr: >-
    Gündoğan’da 44 odalı, üç yıldızlı bir otel; kuzey kıyısında lüks otel fiyatı ödemeden kalmak isteyenler için.
  ru: >-
    Трёхзвёздочный отель на 44 номера в Гюндогане — для тех, кто хочет жить на северном берегу без цен дорогих курортов.
  zh-Hans: >-
    京多安一家有44间客房的三星级酒店，适合想住在北岸又不愿承担度假村价格的旅客。
sourceIds: [bodrum-otel-register, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-boutique-courtyard]
defaultVisitMinutes: 60
phone: '+90 252 387 92 12'
priceText:
  en: >-
    About US$110 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 110 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 110 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 110 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为110美元。价格因日期和房型而异。
