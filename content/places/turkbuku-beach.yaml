category: beach
areaId: golturkbuku
lat: 37.1322
lon: 27.3763
coordinateSource: >-
  Google Places export ChIJg8BzNGBvvhQRdJt_u5o1QxA, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Türkbükü Beach
  de: Strand von Türkbükü
  tr: Türkbükü Halk Plajı
  ru: Пляж Тюркбюкю
  zh-Hans: 图尔克布库海滩
aliases: [Göltürkbükü, Türkbükü Plajı]
description:
  en: >-
    Türkbükü is the peninsula’s fashionable bay, where beach clubs stand side by side for about a kilometre and the day is spent on wooden jetties. At dusk the same jetties are laid with tables and become restaurants and bars. A small bridge divides the shore: the well-known, expensive venues are to the left as you face the sea, and simpler ones to the right.
  de: >-
    Türkbükü ist die mondäne Bucht der Halbinsel: Auf etwa einem Kilometer reiht sich Beachclub an Beachclub, und den Tag verbringt man auf Holzstegen. In der Dämmerung werden dieselben Stege eingedeckt und zu Restaurants und Bars. Eine kleine Brücke teilt das Ufer: Mit Blick aufs Meer liegen links die bekannten, teuren Adressen, rechts die einfacheren.
  tr: >-
    Türkbükü yarımadanın gözde koyudur; plaj kulüpleri yaklaşık bir kilometre boyunca yan yana dizilir ve gün ahşap iskelelerde geçer. Akşam olunca aynı iskelelere masalar kurulur, restoran ve bara dönüşürler. Küçük bir köprü kıyıyı ikiye ayırır: denize bakarken solda ünlü ve pahalı mekânlar, sağda daha sade olanlar yer alır.
  ru: >-
    Тюркбюкю — модная бухта полуострова: пляжные клубы стоят вплотную друг к другу примерно на километр, а день здесь проводят на деревянных пирсах. В сумерках на тех же пирсах накрывают столы, и они превращаются в рестораны и бары. Берег делит мостик: если стоять лицом к морю, слева известные дорогие заведения, справа — попроще.
  zh-Hans: >-
    图尔克布库是半岛上的时尚海湾，海滩俱乐部一家挨一家，绵延约一公里，人们白天都待在木栈桥上。黄昏时分，这些栈桥摆上餐桌，变成餐厅和酒吧。一座小桥把海岸分成两半：面朝大海，左边是知名的高价场所，右边则较为朴实。
sourceIds: [capetownbuzz-turkbuku, bodrumsseiten-turkbuku, themagger-turkbuku]
lastChecked: 2027-01-11
pictures: [turkbuku-beach]
defaultVisitMinutes: 120
facilities:
  - type: sunbeds
    verified: true
    sourceId: capetownbuzz-turkbuku
  - type: accessibleEntry
    verified: true
    sourceId: egepostasi-accessible-beaches
  - type: lifeguard
    verified: false
guidance:
  - kind: beach
    text:
      en: >-
        The water gets deep quickly, so keep a close eye on children; buoys separate swimmers from the boats. Clubs and hotels rent sunbeds by the day, and prices differ enough to be worth comparing. Except on the public beach, loungers are cleared from about 17:00 to make room for dinner.
      de: >-
        Das Wasser wird schnell tief, behalten Sie Kinder also gut im Auge; Bojen trennen Schwimmer und Boote. Clubs und Hotels vermieten Liegen tageweise, ein Preisvergleich lohnt sich. Außer am öffentlichen Strand werden die Liegen ab etwa 17 Uhr für das Abendessen abgeräumt.
      tr: >-
        Deniz çabuk derinleşir, çocuklardan gözünüzü ayırmayın; şamandıralar yüzenleri teknelerden ayırır. Kulüpler ve oteller şezlongları günlük kiralar; fiyatlar farklı olduğundan karşılaştırmaya değer. Halk plajı dışında şezlonglar akşam yemeği için 17:00 civarından itibaren toplanır.
      ru: >-
        Глубина нарастает быстро, поэтому внимательно следите за детьми; от лодок зону купания отделяют буи. Клубы и отели сдают шезлонги на день, и цены стоит сравнить. Везде, кроме общественного пляжа, примерно с 17:00 шезлонги убирают, освобождая место для ужина.
      zh-Hans: >-
        海水很快就变深，请看好孩子；浮标将游泳区与船只隔开。俱乐部和酒店按天出租躺椅，价格不一，值得比较。除公共海滩外，躺椅约从17:00起会被收走，为晚餐腾出地方。
    sourceIds: [maviskies-turkbuku, capetownbuzz-turkbuku, themagger-turkbuku]
