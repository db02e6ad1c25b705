category: hotel
areaId: gumbet
lat: 37.0223
lon: 27.3912
coordinateSource: >-
  Michelin Guide row "Barbarossa", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv; anchor. Position of the on-site restaurant Barbarossa.
coordinateLicense: unlicensed
name:
  en: Caresse Resort & Spa
  de: Caresse Resort & Spa
  tr: Caresse Resort & Spa
  ru: Caresse Resort & Spa
  zh-Hans: Caresse Resort & Spa
description:
  en: >-
    A five-star Luxury Collection resort of 77 rooms on the shore at Asarlık, between Gümbet and Bitez. Its seafood restaurant, Barbarossa, is in the Michelin Guide.
  de: >-
    Ein Fünf-Sterne-Resort der Luxury Collection mit 77 Zimmern am Ufer von Asarlık, zwischen Gümbet und Bitez. Sein Fischrestaurant Barbarossa steht im Guide Michelin.
  tr: >-
    Gümbet ile Bitez arasında, Asarlık kıyısında 77 odalı, beş yıldızlı bir Luxury Collection oteli. Deniz ürünleri restoranı Barbarossa, Michelin Rehberi’nde yer alıyor.
  ru: >-
    Пятизвёздочный курорт Luxury Collection на 77 номеров на берегу в Асарлыке, между Гюмбетом и Битезом. Его рыбный ресторан Barbarossa входит в гид Michelin.
  zh-Hans: >-
    豪华精选旗下的五星级度假酒店，有77间客房，位于古姆贝特与比泰兹之间的 Asarlık 海岸。酒店的海鲜餐厅 Barbarossa 入选米其林指南。
sourceIds: [bodrum-otel-register, michelin-barbarossa, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-beach-resort]
defaultVisitMinutes: 60
phone: '+90 252 311 36 36'
priceText:
  en: >-
    About US$1,650 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 1.650 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 1.650 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 1650 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为1650美元。价格因日期和房型而异。
