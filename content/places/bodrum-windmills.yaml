category: viewpoint
areaId: gumbet
lat: 37.0259
lon: 27.4146
coordinateSource: >-
  Google Places export ChIJSxsWkUdtvhQREXRy5x1VJck, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Bodrum Windmills
  de: Windmühlen von Bodrum
  tr: Bodrum Yel Değirmenleri
  ru: Ветряные мельницы Бодрума
  zh-Hans: 博德鲁姆风车
aliases: [Gümbet windmills]
description:
  en: >-
    Seven stone mills line the ridge between Bodrum and Gümbet, where they ground flour from the 18th century until the 1970s. Most are ruined, and the reason to come is the view over both bays to Kos, best at dawn or dusk. Wear closed shoes, as a visitor in 2014 found rubble and broken glass.
  de: >-
    Sieben steinerne Mühlen säumen den Grat zwischen Bodrum und Gümbet, wo sie vom 18. Jahrhundert bis in die 1970er-Jahre Mehl mahlten. Die meisten sind verfallen; man kommt wegen des Blicks über beide Buchten bis nach Kos, am schönsten in der Morgen- oder Abenddämmerung. Tragen Sie geschlossene Schuhe, denn 2014 lagen dort Schutt und Glasscherben.
  tr: >-
    Bodrum ile Gümbet arasındaki sırtta sıralanan yedi taş değirmen, 18. yüzyıldan 1970’lere kadar un öğüttü. Çoğu harap durumdadır; buraya iki koyu ve Kos’u gören, şafakta ya da gün batımında en güzel hâlini alan manzara için gelinir. 2014’te çevrede moloz ve cam kırıkları görüldüğünden kapalı ayakkabı giyin.
  ru: >-
    Семь каменных мельниц стоят на гребне между Бодрумом и Гюмбетом, где мололи муку с XVIII века до 1970-х годов. Большинство разрушено, и приходят сюда ради вида на обе бухты и Кос, особенно на рассвете или закате. Наденьте закрытую обувь: в 2014 году вокруг лежали обломки и битое стекло.
  zh-Hans: >-
    七座石砌风车排列在博德鲁姆与古姆贝特之间的山脊上，从18世纪一直磨面到20世纪70年代。风车大多已残破，来这里主要是为了俯瞰两侧海湾、远眺科斯岛，黎明和黄昏时最美。2014年曾有游客看到碎石和碎玻璃，请穿包脚的鞋。
sourceIds: [peninsula-travel-guide-windmills, backtobodrum-windmills]
lastChecked: 2027-01-11
pictures: [bodrum-windmills]
defaultVisitMinutes: 30
guidance:
  - kind: transport
    text:
      en: >-
        The walk from Bodrum harbour takes about 45 minutes, with a hot final climb in summer. You can also take a taxi, or a minibus that stops short of the top.
      de: >-
        Vom Hafen in Bodrum gehen Sie etwa 45 Minuten; der letzte Anstieg ist im Sommer heiß. Sie können auch ein Taxi nehmen oder einen Minibus, der unterhalb der Kuppe hält.
      tr: >-
        Bodrum limanından yürüyüş yaklaşık 45 dakika sürer; son yokuş yazın sıcaktır. Taksiyle ya da tepeye kadar çıkmayan dolmuşla da gelebilirsiniz.
      ru: >-
        Пешком от гавани Бодрума около 45 минут; на последнем подъёме летом жарко. Можно также взять такси или маршрутку, которая немного не доезжает до вершины.
      zh-Hans: >-
        从博德鲁姆港步行约45分钟，夏季最后一段上坡很热。也可乘出租车，或乘小巴到山顶下方再步行。
    sourceIds: [mojpodroznik-windmills]
