category: bay
areaId: yaliciftlik
lat: 36.9681
lon: 27.6
coordinateSource: >-
  Google Places export ChIJcaKMBvlAvhQRgSBmQyMOxVM, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json. Island pin, not a specific cove; matches OSM way 4515798.
coordinateLicense: unlicensed
name:
  en: Orak Island
  de: Insel Orak
  tr: Orak Adası
  ru: Остров Орак
  zh-Hans: 奥拉克岛
description:
  en: >-
    Olive trees cover this uninhabited island at the mouth of the Gulf of Gökova, east of Bodrum. Day boats and gulets anchor in its coves so that passengers can swim and snorkel in exceptionally clear water. Divers know it for a reef wall that drops nearly 80 m.
  de: >-
    Olivenbäume bedecken diese unbewohnte Insel am Eingang des Golfs von Gökova, östlich von Bodrum. Ausflugsboote und Gulets ankern in ihren Buchten, damit die Gäste im außergewöhnlich klaren Wasser schwimmen und schnorcheln können. Taucher kennen sie wegen einer Riffwand, die fast 80 m abfällt.
  tr: >-
    Bodrum’un doğusunda, Gökova Körfezi’nin girişindeki bu ıssız ada zeytin ağaçlarıyla kaplıdır. Günlük tekneler ve guletler, yolcular olağanüstü berrak suda yüzüp şnorkel yapabilsin diye koylarında demirler. Dalgıçlar adayı, 80 m’ye yakın derinliğe inen resif duvarıyla tanır.
  ru: >-
    Этот необитаемый остров у входа в залив Гёкова, к востоку от Бодрума, покрыт оливами. В его бухтах встают на якорь прогулочные лодки и гулеты, чтобы пассажиры могли поплавать и понырять с маской в исключительно прозрачной воде. Дайверам он известен рифовой стеной, уходящей вниз почти на 80 м.
  zh-Hans: >-
    这座无人岛位于博德鲁姆以东的格科瓦湾入口，岛上长满橄榄树。一日游船和古莱特木帆船停泊在各个小湾，让乘客在格外清澈的海水中游泳、浮潜。潜水者熟知这里有一道深近80米的礁壁。
sourceIds: [guletmaster-gokova, faroutcruises-orak]
lastChecked: 2027-01-11
pictures: [orak-island]
defaultVisitMinutes: 120
isBoatOnly: true
guidance:
  - kind: beach
    text:
      en: >-
        Most swimming is from the boat. Shores on this trip are often pebbly or rocky, so take water shoes if you want to land. Skippers choose the eastern or western anchorage according to the wind.
      de: >-
        Gebadet wird meist vom Boot aus. Die Ufer auf dieser Tour sind oft kiesig oder felsig; nehmen Sie Badeschuhe mit, wenn Sie an Land möchten. Je nach Wind wählen die Skipper den östlichen oder den westlichen Ankerplatz.
      tr: >-
        Denize çoğunlukla tekneden girilir. Bu turdaki kıyılar genellikle çakıllı ya da kayalıktır; karaya çıkacaksanız deniz ayakkabısı alın. Kaptanlar rüzgâra göre doğu ya da batı demir yerini seçer.
      ru: >-
        Купаются в основном с борта. Берега на этом маршруте часто галечные или каменистые, так что для высадки возьмите обувь для купания. Капитаны выбирают восточную или западную стоянку в зависимости от ветра.
      zh-Hans: >-
        游泳大多直接从船上下水。这条航线上的岸边多为卵石或岩石，想上岸请带涉水鞋。船长会根据风向选择东侧或西侧的锚地。
    sourceIds: [advcollective-orak, faroutcruises-orak]
  - kind: transport
    text:
      en: >-
        You need a boat, and the trip takes the whole day. Tours leave Bodrum harbour in the morning, some as late as 11:00, and return around sunset. A typical one includes lunch and further stops at Kızıl Burun and Tavşan Burnu.
      de: >-
        Sie brauchen ein Boot, und der Ausflug dauert den ganzen Tag. Die Touren verlassen den Hafen von Bodrum am Vormittag, manche erst um 11 Uhr, und kehren gegen Sonnenuntergang zurück. Üblich sind ein Mittagessen und weitere Stopps bei Kızıl Burun und Tavşan Burnu.
      tr: >-
        Tekne gerekir ve gezi bütün günü alır. Turlar Bodrum limanından sabah, bazıları 11:00’de kalkar ve gün batımına doğru döner. Tipik bir turda öğle yemeği ile Kızıl Burun ve Tavşan Burnu molaları bulunur.
      ru: >-
        Понадобится лодка, и поездка займёт весь день. Туры выходят из гавани Бодрума утром, некоторые лишь в 11:00, и возвращаются к закату. Обычно в программу входят обед и остановки у мысов Кызыл-Бурун и Тавшан-Бурну.
      zh-Hans: >-
        必须乘船前往，行程需要一整天。游船上午从博德鲁姆港出发，有的迟至11:00，日落前后返回。常见行程含午餐，并在Kızıl Burun和Tavşan Burnu两处海角停留。
    sourceIds: [explorevia-orak, advcollective-orak]
