category: marina
areaId: bodrum-town
lat: 37.0291
lon: 27.4384
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json way 23972853. OSM name is "Belediye Limanı"; the quarter name is added.
coordinateLicense: open
name:
  en: Kumbahçe Municipal Harbour
  de: Stadthafen Kumbahçe
  tr: Kumbahçe Belediye Limanı
  ru: Городской причал Кумбахче
  zh-Hans: 库姆巴赫切市政码头
aliases: [Kumbahçe İskelesi, Kumbahçe Limanı]
description:
  en: >-
    Dozens of day-trip boats work from these piers in the bay east of the castle, which makes them the second place in town to look for a day at sea. Boats leave in the morning, and most stay in when it rains.
  de: >-
    Dutzende Ausflugsboote liegen an diesen Stegen in der Bucht östlich der Burg, der zweiten Adresse der Stadt für einen Tag auf dem Meer. Abgelegt wird am Morgen; bei Regen bleiben die meisten Boote im Hafen.
  tr: >-
    Kalenin doğusundaki koyda yer alan bu iskelelerden onlarca günübirlik tur teknesi kalkar; denizde bir gün geçirmek isteyenlerin kentteki ikinci adresidir. Tekneler sabah açılır, yağmurda çoğu limanda kalır.
  ru: >-
    От этих причалов в бухте к востоку от замка ходят десятки прогулочных судов: это второе место в городе, где можно выбрать морскую экскурсию на день. Отплывают утром, а в дождь большинство судов остаётся у берега.
  zh-Hans: >-
    码头位于城堡以东的海湾，有数十艘一日游船从这里出发，是市区第二个可以找船出海的地方。游船早上起航，下雨时大多停航。
sourceIds: [kenthaber27-kumbahce, bodrumhaber-september]
lastChecked: 2027-01-11
pictures: [kumbahce-municipal-harbour]
defaultVisitMinutes: 15
