category: service
areaId: turgutreis
lat: 36.9997
lon: 27.2575
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json; shoreline geometry. Southern quay of the marina; sources say only that the terminal is at its last gate. Estimated error 300 m.
coordinateLicense: open
name:
  en: Turgutreis Ferry Terminal
  de: Fährterminal Turgutreis
  tr: Turgutreis Feribot İskelesi
  ru: Паромный терминал Тургутрейса
  zh-Hans: 图尔古特雷斯渡轮码头
description:
  en: >-
    Boats to Kos leave from the last gate of Turgutreis marina; arrive early with your passport. The crossing takes 20 to 40 minutes and saves anyone staying on the west coast the trip into Bodrum.
  de: >-
    Schiffe nach Kos legen am letzten Tor der Marina Turgutreis ab; kommen Sie frühzeitig und mit Reisepass. Die Überfahrt dauert 20 bis 40 Minuten und erspart Gästen der Westküste den Weg nach Bodrum.
  tr: >-
    Kos tekneleri Turgutreis marinasının son kapısından kalkar; pasaportunuzla erkenden gelin. Geçiş 20 ila 40 dakika sürer ve batı kıyısında kalanları Bodrum’a gitmekten kurtarır.
  ru: >-
    Суда на Кос отходят от последних ворот марины Тургутрейса; приходите заранее и с паспортом. Переправа занимает от 20 до 40 минут, и тем, кто живёт на западном берегу, не нужно ехать в Бодрум.
  zh-Hans: >-
    前往科斯岛的船从图尔古特雷斯游艇码头最后一个入口处出发，请带上护照提早到达。航程20至40分钟，住在西岸的游客不必再绕到博德鲁姆。
sourceIds: [zestymoments-kos, discover-turkey-peninsula]
lastChecked: 2027-01-11
pictures: [service-ferry]
defaultVisitMinutes: 45
