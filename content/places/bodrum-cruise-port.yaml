category: service
areaId: bodrum-town
lat: 37.0251
lon: 27.4388
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json; shoreline geometry. Root of the long finger pier in the OSM coastline; the pier is unnamed in the extract.
coordinateLicense: open
name:
  en: Bodrum Cruise Port
  de: Kreuzfahrthafen Bodrum
  tr: Bodrum Kruvaziyer Limanı
  ru: Круизный порт Бодрума
  zh-Hans: 博德鲁姆邮轮港
description:
  en: >-
    The pier beyond the town beach takes two large cruise ships at once, and its terminal has duty-free shops. Some Kos ferries leave from here and others from the castle quay, so check your ticket.
  de: >-
    Am Pier jenseits des Stadtstrands haben zwei große Kreuzfahrtschiffe zugleich Platz, im Terminal gibt es Duty-free-Läden. Manche Fähren nach Kos legen hier ab, andere am Kai der Burg; prüfen Sie Ihr Ticket.
  tr: >-
    Şehir plajının ilerisindeki iskeleye aynı anda iki büyük yolcu gemisi yanaşabilir; terminalde gümrüksüz satış mağazaları vardır. Kos feribotlarının bir kısmı buradan, bir kısmı kale iskelesinden kalktığı için biletinizi kontrol edin.
  ru: >-
    Пирс за городским пляжем принимает сразу два больших круизных лайнера, в терминале есть магазины дьюти-фри. Часть паромов на Кос отходит отсюда, часть — от причала у замка, поэтому проверьте билет.
  zh-Hans: >-
    市区海滩另一端的码头可同时停靠两艘大型邮轮，客运楼内有免税店。前往科斯岛的渡轮有的从这里出发，有的从城堡码头出发，请核对船票。
sourceIds: [portseurope-bodrum, schiffsradar-bodrum, tezza-south-aegean]
lastChecked: 2027-01-11
pictures: [service-cruise-ship]
defaultVisitMinutes: 45
