category: marina
areaId: bodrum-town
lat: 37.0339
lon: 27.4279
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json (shoreline geometry). OSM pier way 510792026 in the town harbour.
coordinateLicense: open
name:
  en: Bodrum Harbour
  de: Hafen von Bodrum
  tr: Bodrum Limanı
  ru: Гавань Бодрума
  zh-Hans: 博德鲁姆港
aliases: [Kale Limanı, Castle harbour]
description:
  en: >-
    Wooden gulets and excursion boats line the quay that curves from the castle round to the marina, renovated in 2020. Day trips leave in the morning for Karaada, Orak Island and Aquarium Bay. On public holidays the boats fill early, and by 11:00 they may all have gone.
  de: >-
    Hölzerne Gulets und Ausflugsboote säumen den 2020 erneuerten Kai, der sich von der Burg bis zur Marina zieht. Morgens starten Tagestouren nach Karaada, zur Insel Orak und zur Aquarium-Bucht. An Feiertagen sind die Boote früh voll, und um 11 Uhr können schon alle abgelegt haben.
  tr: >-
    Kaleden marinaya kıvrılan ve 2020’de yenilenen rıhtım boyunca ahşap guletler ile gezi tekneleri sıralanır. Karaada, Orak Adası ve Akvaryum Koyu’na giden günübirlik turlar sabah kalkar. Bayramlarda tekneler erken dolar; saat 11:00’de limanda hiçbiri kalmayabilir.
  ru: >-
    Деревянные гулеты и прогулочные суда выстроились вдоль обновлённой в 2020 году набережной, что дугой идёт от замка к марине. По утрам отсюда уходят экскурсии на острова Караада и Орак и в бухту Аквариум. В праздники места разбирают рано, и к 11:00 все суда могут уже отплыть.
  zh-Hans: >-
    堤岸从城堡弯向游艇码头，2020年经过翻修，沿岸停满木制古莱特木帆船和观光船。前往卡拉岛、奥拉克岛和水族馆湾的一日游早上出发。节假日船位很早就满，到11点船可能已全部离港。
sourceIds: [bodrum-info-bays, portseurope-bodrum, hurriyet-boat-trips]
lastChecked: 2027-01-11
pictures: [bodrum-harbour]
defaultVisitMinutes: 30
guidance:
  - kind: transport
    text:
      en: >-
        The harbour is about ten minutes’ walk from the central minibus station by the market. Some ferries leave from beside the castle and others from the cruise port beyond the town beach, so check which quay your ticket names.
      de: >-
        Von der zentralen Minibusstation am Markt gehen Sie etwa zehn Minuten zum Hafen. Manche Fähren legen neben der Burg ab, andere am Kreuzfahrthafen hinter dem Stadtstrand; prüfen Sie, welcher Kai auf Ihrem Ticket steht.
      tr: >-
        Liman, pazarın yanındaki Merkez Garaj’a yürüyerek yaklaşık on dakikadır. Feribotların kimi kalenin yanından, kimi şehir plajının ötesindeki kruvaziyer limanından kalkar; biletinizde hangi iskelenin yazdığına bakın.
      ru: >-
        От центральной станции маршруток у рынка до гавани около десяти минут пешком. Одни паромы отходят от замка, другие — из круизного порта за городским пляжем, поэтому проверьте причал в билете.
      zh-Hans: >-
        从市场边的中心小巴站步行到港口约十分钟。渡轮有的从城堡旁出发，有的从市区海滩另一头的邮轮港出发，请核对船票上的码头。
    sourceIds: [enjoy-bodrum-bus, tezza-south-aegean, bodrum-info-bays]
