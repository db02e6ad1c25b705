category: beach
areaId: bodrum-town
lat: 37.0291
lon: 27.4399
coordinateSource: >-
  Google Places export ChIJt0Jtk25svhQR22ph3Szmf8I, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Kumbahçe Beach
  de: Kumbahçe-Strand
  tr: Kumbahçe Sahili
  ru: Пляж Кумбахче
  zh-Hans: 库姆巴赫切海滩
aliases: [Bodrum Town Beach, Kumbahçe Halk Plajı]
description:
  en: >-
    Bodrum’s town beach runs along the bay east of the castle, with restaurants and bars on the shore itself. It is the handiest place for a swim between sights. It fills up on public holidays and can still be busy in late September.
  de: >-
    Bodrums Stadtstrand säumt die Bucht östlich der Burg, Restaurants und Bars stehen direkt am Ufer. Für ein Bad zwischen zwei Besichtigungen liegt keiner günstiger. An Feiertagen wird es voll, und noch Ende September kann viel los sein.
  tr: >-
    Bodrum’un şehir plajı, kalenin doğusundaki koy boyunca uzanır; restoran ve barlar hemen kıyıdadır. Gezi arasında denize girmek için en pratik yerdir. Bayramlarda dolar, eylül sonunda bile kalabalık olabilir.
  ru: >-
    Городской пляж Бодрума тянется вдоль бухты к востоку от замка; рестораны и бары стоят прямо на берегу. Это самое удобное место, чтобы искупаться между осмотром достопримечательностей. В праздники он переполнен, и даже в конце сентября здесь бывает людно.
  zh-Hans: >-
    博德鲁姆的市区海滩沿城堡以东的海湾延伸，餐厅和酒吧就开在岸边。观光途中想下海游泳，这里最方便。节假日人很多，到9月下旬仍可能很热闹。
sourceIds: [tezza-south-aegean, dha-holiday-crowds, bodrumhaber-september]
lastChecked: 2027-01-11
pictures: [kumbahce-beach]
defaultVisitMinutes: 75
facilities:
  - type: accessibleEntry
    verified: true
    sourceId: egepostasi-accessible-beaches
  - type: shade
    verified: false
  - type: lifeguard
    verified: false
guidance:
  - kind: beach
    text:
      en: >-
        The shore is fine shingle. The municipality took the sunbeds off its own section in 2019, so bring a towel. An accessible section with a walkway and adapted loungers is set up each summer, and there is provision for visually impaired swimmers.
      de: >-
        Das Ufer besteht aus feinem Kies. Auf ihrem eigenen Abschnitt hat die Stadt 2019 die Liegen abgeschafft, bringen Sie also ein Handtuch mit. Jeden Sommer wird ein barrierefreier Bereich mit Laufsteg und Spezialliegen aufgebaut; auch für sehbehinderte Badegäste gibt es ein Angebot.
      tr: >-
        Kıyı ince çakıllıdır. Belediye 2019’da kendi bölümündeki şezlongları kaldırdı; havlunuzu getirin. Her yaz yürüyüş platformu ve özel şezlongları olan bir engelsiz plaj kurulur; görme engelli yüzücüler için de düzenleme vardır.
      ru: >-
        Берег из мелкой гальки. В 2019 году муниципалитет убрал шезлонги со своего участка, так что возьмите полотенце. Каждое лето здесь оборудуют доступную зону с настилом и специальными шезлонгами; предусмотрены условия и для людей с нарушениями зрения.
      zh-Hans: >-
        岸边是细砾石。市政府2019年撤走了其管理区域内的躺椅，请自带浴巾。每年夏季会设置无障碍区，配有步道和专用躺椅，也有供视障游泳者使用的设施。
    sourceIds:
      [
        reiseberichte-online-bodrum,
        yeniasir-beach-sunbeds,
        egepostasi-accessible-beaches,
        turgutreisgundem-accessible-beaches,
      ]
