category: ancientSite
areaId: bodrum-town
lat: 37.0377
lon: 27.4134
coordinateSource: >-
  Google Places export ChIJa74LinVtvhQRBjZuPM4x-bw, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Myndos Gate
  de: Myndos-Tor
  tr: Myndos Kapısı
  ru: Миндские ворота
  zh-Hans: 明多斯门
aliases: [Myndus Gate, Ворота Миндос]
description:
  en: >-
    This is the only gate left in the 7 km wall that Mausolus built around Halicarnassus, named for the road west to Myndos. Its two towers stand behind a ditch where many soldiers died during Alexander the Great’s siege in 334 BC. Vaulted Hellenistic and Roman tombs lie close by.
  de: >-
    Von der 7 km langen Mauer, die Mausolos um Halikarnassos zog, ist nur dieses Tor erhalten, benannt nach der Straße nach Myndos im Westen. Vor den beiden Türmen liegt ein Graben, an dem 334 v. Chr. bei der Belagerung durch Alexander den Großen viele Soldaten starben. Ganz in der Nähe finden sich gewölbte Gräber aus hellenistischer und römischer Zeit.
  tr: >-
    Mausolos’un Halikarnassos’un çevresine ördürdüğü 7 km’lik surdan kalan tek kapıdır; adını batıdaki Myndos’a giden yoldan alır. İki kulesinin önündeki hendekte, Büyük İskender’in MÖ 334’teki kuşatması sırasında pek çok asker can verdi. Hemen yakınında Helenistik ve Roma dönemlerinden tonozlu mezarlar bulunur.
  ru: >-
    Это единственные уцелевшие ворота семикилометровой стены, которой Мавсол окружил Галикарнас; названы они по дороге на запад, в Минд. Перед двумя башнями лежит ров, где при осаде города Александром Македонским в 334 году до н. э. погибло множество воинов. Рядом сохранились сводчатые гробницы эллинистического и римского времени.
  zh-Hans: >-
    摩索拉斯曾为哈利卡纳苏斯修筑7公里长的城墙，如今仅存这座城门，它因通往西边的明多斯而得名。两座塔楼前有一道壕沟，公元前334年亚历山大大帝围城时，许多士兵在此丧生。附近还有希腊化时期和罗马时期的拱顶墓。
sourceIds: [peninsula-travel-guide-myndos-gate, expedia-myndos-gate, bodrumapart-myndos-gate]
lastChecked: 2027-01-11
pictures: [myndos-gate]
defaultVisitMinutes: 20
hoursText:
  en: >-
    Open daily, according to an undated guide.
  de: >-
    Laut einem undatierten Reiseführer täglich geöffnet.
  tr: >-
    Tarihsiz bir rehbere göre her gün açık.
  ru: >-
    По данным путеводителя без даты, открыто ежедневно.
  zh-Hans: >-
    据未注明日期的指南，每日开放。
priceText:
  en: >-
    Free, according to an undated guide.
  de: >-
    Laut einem undatierten Reiseführer frei.
  tr: >-
    Tarihsiz bir rehbere göre ücretsiz.
  ru: >-
    По данным путеводителя без даты, бесплатно.
  zh-Hans: >-
    据未注明日期的指南，免费。
guidance:
  - kind: transport
    text:
      en: >-
        Take a minibus from the central station, drive about ten minutes from the centre, or walk 15 minutes from the ancient theatre.
      de: >-
        Nehmen Sie einen Minibus ab der zentralen Station, fahren Sie etwa zehn Minuten vom Zentrum oder gehen Sie 15 Minuten vom antiken Theater.
      tr: >-
        Merkez Garaj’dan dolmuşla, merkezden arabayla yaklaşık on dakikada ya da antik tiyatrodan yürüyerek 15 dakikada ulaşabilirsiniz.
      ru: >-
        Сюда можно доехать на маршрутке от центральной станции, минут за десять на машине из центра или дойти за 15 минут от античного театра.
      zh-Hans: >-
        可从中心小巴站乘小巴前往；从市中心开车约十分钟，从古剧场步行15分钟。
    sourceIds: [expedia-myndos-gate]
