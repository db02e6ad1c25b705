category: hotel
areaId: bodrum-town
lat: 37.0426
lon: 27.4408
coordinateSource: >-
  Wikivoyage listing, github.com/wikivoyage/wikivoyage.github.io (2016 GPX). Within 100 m of the Michelin position of its restaurant Tuti.
coordinateLicense: open
name:
  en: The Marmara Bodrum
  de: The Marmara Bodrum
  tr: The Marmara Bodrum
  ru: The Marmara Bodrum
  zh-Hans: The Marmara Bodrum
description:
  en: >-
    This five-star hotel of 97 rooms stands high above the town, so you trade a beach for a view of both bays and the castle. The ruins of a 4th-century BC watchtower are in the grounds, and the restaurant Tuti is on the top floor.
  de: >-
    Dieses Fünf-Sterne-Hotel mit 97 Zimmern liegt hoch über der Stadt: Statt am Strand wohnen Sie mit Blick auf beide Buchten und die Burg. Auf dem Gelände stehen Reste eines Wachturms aus dem 4. Jahrhundert v. Chr., im obersten Stock liegt das Restaurant Tuti.
  tr: >-
    97 odalı bu beş yıldızlı otel şehrin epey yukarısındadır; deniz kıyısı yerine iki koyu ve kaleyi gören bir manzara sunar. Arazisinde MÖ 4. yüzyıldan bir gözetleme kulesinin kalıntıları, en üst katında Tuti restoranı bulunur.
  ru: >-
    Этот пятизвёздочный отель на 97 номеров стоит высоко над городом: вместо пляжа у порога вы получаете вид на обе бухты и замок. На территории сохранились руины сторожевой башни IV века до н. э., а на верхнем этаже работает ресторан Tuti.
  zh-Hans: >-
    这家有97间客房的五星级酒店高踞城区上方，虽不临海滩，却能望见两个海湾和城堡。院内有公元前4世纪瞭望塔的遗迹，顶层是 Tuti 餐厅。
sourceIds: [bodrum-otel-register, howorths-bodrum, michelin-tuti, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-hillside-pool]
defaultVisitMinutes: 60
phone: '+90 252 999 10 10'
website: https://www.themarmarahotels.com/bodrum/
priceText:
  en: >-
    About US$200 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 200 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 200 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 200 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为200美元。价格因日期和房型而异。
