category: viewpoint
areaId: bodrum-town
lat: 37.0324
lon: 27.4248
coordinateSource: >-
  Google Places export ChIJ-9t-QkRsvhQRsSeEGLwms-4, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json. Minor pin; public access not verified.
coordinateLicense: unlicensed
name:
  en: Bodrum Harbour Light
  de: Hafenfeuer von Bodrum
  tr: Bodrum Limanı Deniz Feneri
  ru: Маяк в гавани Бодрума
  zh-Hans: 博德鲁姆港灯塔
aliases: [Bodrum Feneri]
description:
  en: >-
    The light at the harbour entrance faces the castle across the water. The way to it leads through the marina, which is private property, so ask at the gate before walking out.
  de: >-
    Das Leuchtfeuer an der Hafeneinfahrt steht der Burg auf der anderen Seite des Wassers gegenüber. Der Weg dorthin führt durch die Marina, die Privatgelände ist; fragen Sie daher am Eingang, bevor Sie hinausgehen.
  tr: >-
    Liman ağzındaki fener, suyun karşı yakasındaki kaleye bakar. Fenere giden yol özel mülk olan marinadan geçer; yürümeden önce girişte izin isteyin.
  ru: >-
    Маяк у входа в гавань стоит напротив замка, по другую сторону воды. Путь к нему лежит через марину, а это частная территория, поэтому сначала спросите разрешения на входе.
  zh-Hans: >-
    港口入口处的灯塔与城堡隔水相望。前往灯塔要穿过属于私人产业的游艇码头，请先在入口处询问。
sourceIds: [osman-yilmaz-bodrum-light, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [bodrum-harbour-light]
defaultVisitMinutes: 15
