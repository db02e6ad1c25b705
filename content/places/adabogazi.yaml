category: bay
areaId: bitez
lat: 37.0025
lon: 27.385
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json (shoreline geometry). Gap between OSM ways 4515703 (Görecek Adası) and 268425549 (Küçük Ada).
coordinateLicense: open
name:
  en: Adaboğazı Strait
  de: Meerenge Adaboğazı
  tr: Adaboğazı
  ru: Пролив Адабоазы
  zh-Hans: 阿达博阿兹海峡
aliases: [Ada Boğazı, Görecek Adası]
description:
  en: >-
    Adaboğazı is the narrow channel between Görecek Island and the islet off the tip of the Bitez headland. Its clear turquoise water makes it a favourite anchorage of Bodrum’s skippers and a place to swim from the deck. It is often confused with Aquarium Bay, a separate cove to the north.
  de: >-
    Adaboğazı ist die schmale Durchfahrt zwischen der Insel Görecek und dem Inselchen vor der Spitze der Landzunge von Bitez. Das klare, türkisfarbene Wasser macht sie zu einem Lieblingsankerplatz der Bodrumer Skipper; gebadet wird vom Deck aus. Oft wird sie mit der Aquarium-Bucht verwechselt, einer eigenen Bucht weiter nördlich.
  tr: >-
    Adaboğazı, Görecek Adası ile Bitez burnunun ucundaki adacık arasında kalan dar geçittir. Berrak turkuaz suyuyla Bodrumlu kaptanların gözde demir yerlerindendir; denize tekneden girilir. Kuzeyindeki ayrı bir koy olan Akvaryum Koyu ile sık sık karıştırılır.
  ru: >-
    Адабоазы — узкий пролив между островом Гёреджек и островком у оконечности мыса Битез. Благодаря прозрачной бирюзовой воде это любимая стоянка бодрумских капитанов, где купаются прямо с борта. Его часто путают с бухтой Аквариум, которая лежит севернее.
  zh-Hans: >-
    阿达博阿兹是格雷杰克岛与比泰兹岬角尖端外小岛之间的狭窄水道。这里海水碧绿清澈，是博德鲁姆船长们偏爱的锚地，可以直接从船上下水。人们常把它与北面的另一处海湾——水族馆湾混淆。
sourceIds: [hurriyet-adabogazi]
lastChecked: 2027-01-11
pictures: [adabogazi]
defaultVisitMinutes: 60
isBoatOnly: true
guidance:
  - kind: beach
    text:
      en: >-
        The seabed is sand, and the island blocks the wind, so the water is usually still. Anchored boats crowd the channel through the summer and thin out in September.
      de: >-
        Der Grund ist sandig, und die Insel hält den Wind ab, sodass das Wasser meist still ist. Den Sommer über liegen die Boote dicht an dicht, im September werden es weniger.
      tr: >-
        Deniz dibi kumdur; ada rüzgârı kestiği için su genellikle durgundur. Boğaz yaz boyunca demirli teknelerle dolar, eylülde tenhalaşır.
      ru: >-
        Дно песчаное, а остров закрывает от ветра, поэтому вода обычно спокойная. Всё лето пролив забит лодками на якоре, в сентябре их становится меньше.
      zh-Hans: >-
        海底为沙质，岛屿挡住了风，水面通常很平静。整个夏季水道里泊满船只，到9月才渐渐变少。
    sourceIds: [hurriyet-adabogazi]
  - kind: transport
    text:
      en: >-
        The channel itself is reached by boat; Bodrum’s day boats leave from beside the castle and from Kumbahçe, so ask whether yours stops here. Walkers can reach the mainland shore beside it in about an hour, on the path from the end of Bitez marina.
      de: >-
        In die Meerenge selbst gelangen Sie per Boot; Bodrums Ausflugsboote legen an der Burg und in Kumbahçe ab, fragen Sie also, ob Ihres hier hält. Zu Fuß erreichen Sie das Festlandufer daneben in etwa einer Stunde über den Pfad ab dem Ende der Marina von Bitez.
      tr: >-
        Boğazın kendisine tekneyle gidilir; Bodrum’un günlük tekneleri kalenin yanından ve Kumbahçe’den kalkar, teknenizin burada durup durmadığını sorun. Boğaza bakan kıyıya ise Bitez Marina’nın sonundan başlayan patikayla yaklaşık bir saatte yürüyebilirsiniz.
      ru: >-
        В сам пролив попадают на лодке: прогулочные суда Бодрума отходят от замка и из Кумбахче, уточните, останавливается ли здесь ваше. До материкового берега рядом с проливом можно дойти примерно за час по тропе от конца марины Битеза.
      zh-Hans: >-
        海峡本身需乘船前往；博德鲁姆的一日游船从城堡旁和库姆巴赫切出发，请先问清是否在此停靠。徒步者可从比泰兹游艇码头尽头沿小径走约一小时，到达海峡旁的陆地岸边。
    sourceIds: [hurriyet-adabogazi, bodrumhaber-september]
