category: hotel
areaId: bitez
lat: 37.0284
lon: 27.3802
coordinateSource: >-
  Google Places export ChIJWeStgXZtvhQRGNA-9SWD1xk, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Okaliptüs Otel
  de: Okaliptüs Otel
  tr: Okaliptüs Otel
  ru: Okaliptüs Otel
  zh-Hans: Okaliptüs Otel
aliases: [Okaliptus Hotel]
description:
  en: >-
    A four-star hotel with 68 rooms on the seafront at Bitez, whose gently shelving beach is popular with families and windsurfers.
  de: >-
    Ein Vier-Sterne-Hotel mit 68 Zimmern am Ufer von Bitez, dessen flach abfallender Strand bei Familien und Windsurfern beliebt ist.
  tr: >-
    Yavaş derinleşen plajını ailelerin ve rüzgâr sörfçülerinin sevdiği Bitez’in sahilinde, 68 odalı dört yıldızlı bir otel.
  ru: >-
    Четырёхзвёздочный отель на 68 номеров на набережной Битеза, чей пологий пляж любят семьи с детьми и виндсёрферы.
  zh-Hans: >-
    一家有68间客房的四星级酒店，位于比泰兹海滨，这里的海滩坡度平缓，很受家庭和帆板爱好者欢迎。
sourceIds: [bodrum-otel-register, reisen-experten-bitez, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-balcony]
defaultVisitMinutes: 60
phone: '+90 252 363 79 57'
priceText:
  en: >-
    About US$140 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 140 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 140 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 140 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为140美元。价格因日期和房型而异。
