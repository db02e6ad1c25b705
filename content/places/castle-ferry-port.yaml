category: service
areaId: bodrum-town
lat: 37.0319
lon: 27.4272
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json; shoreline geometry. Quay west of the castle in the OSM coastline; estimated error 150 m.
coordinateLicense: open
name:
  en: Castle Ferry Port
  de: Fährhafen an der Burg
  tr: Bodrum Kale Limanı
  ru: Паромный причал у замка
  zh-Hans: 城堡渡轮码头
description:
  en: >-
    The car ferry to Datça and some of the boats to Kos sail from the quay beside the castle. Be here 30 minutes before a Datça departure. For Kos, bring your passport and allow for border queues.
  de: >-
    Die Autofähre nach Datça und ein Teil der Schiffe nach Kos legen am Kai neben der Burg ab. Seien Sie 30 Minuten vor der Abfahrt nach Datça da. Für Kos brauchen Sie Ihren Reisepass und Zeit für die Grenzkontrolle.
  tr: >-
    Datça arabalı feribotu ve Kos teknelerinin bir kısmı kalenin yanındaki iskeleden kalkar. Datça seferinden 30 dakika önce burada olun. Kos için pasaportunuzu alın ve sınır kuyruğunu hesaba katın.
  ru: >-
    От причала у замка отходят автомобильный паром в Датчу и часть судов на Кос. На рейс в Датчу приходите за 30 минут. Для поездки на Кос возьмите паспорт и заложите время на очередь на границе.
  zh-Hans: >-
    开往达特恰的汽车渡轮和部分前往科斯岛的船从城堡旁的码头出发。去达特恰请在开船前30分钟到达。去科斯岛请带上护照，并预留边检排队时间。
sourceIds: [bodrum-ferry-terms, tezza-south-aegean, truran-kos-ferry]
lastChecked: 2027-01-11
pictures: [service-ferry]
defaultVisitMinutes: 45
