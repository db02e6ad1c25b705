category: marina
areaId: bodrum-town
lat: 37.0345
lon: 27.4221
coordinateSource: >-
  Google Places export ChIJHexKKERsvhQRCfysEWSpShM, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Milta Bodrum Marina
  de: Milta Bodrum Marina
  tr: Milta Bodrum Marina
  ru: Марина Milta Bodrum
  zh-Hans: Milta 博德鲁姆游艇码头
aliases: [Bodrum Marina, Karada Marina, Марина Бодрума]
description:
  en: >-
    Bodrum’s town marina has faced the castle since 1976 and has grown to about 475 berths. Sailing races start here in every season. You do not need a boat to use its restaurants and live-music bars, a calmer evening than the crowded centre.
  de: >-
    Bodrums Stadtmarina liegt seit 1976 gegenüber der Burg und ist auf rund 475 Liegeplätze gewachsen. Zu jeder Jahreszeit starten hier Segelregatten. Ihre Restaurants und Bars mit Livemusik stehen auch Gästen ohne Boot offen und sind abends ruhiger als das volle Zentrum.
  tr: >-
    1976’dan beri kalenin karşısında hizmet veren kent marinası, yaklaşık 475 yat kapasitesine ulaşmıştır. Burada dört mevsim yelken yarışları düzenlenir. Restoranları ve canlı müzikli barları teknesi olmayanlara da açıktır; akşamları kalabalık merkezden daha sakindir.
  ru: >-
    Городская марина Бодрума стоит напротив замка с 1976 года и выросла примерно до 475 мест. Парусные регаты проходят здесь круглый год. В её рестораны и бары с живой музыкой пускают и без яхты, а вечером тут спокойнее, чем в людном центре.
  zh-Hans: >-
    这座市区游艇码头自1976年起便与城堡隔水相望，如今约有475个泊位，四季都举办帆船赛。没有船也可以光顾这里的餐厅和现场音乐酒吧，夜晚比拥挤的市中心更清静。
sourceIds: [hurriyet-milta-history, hurriyet-milta]
lastChecked: 2027-01-11
pictures: [milta-bodrum-marina]
defaultVisitMinutes: 45
website: https://www.miltabodrummarina.com/
