category: bay
areaId: akyarlar
lat: 36.9968
lon: 27.3259
coordinateSource: >-
  Google Places export ChIJf2jPLi4NvhQRNZPX4N5hCTE, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json (anchor). Position of the Bağla Koyu housing estate above the bay.
coordinateLicense: unlicensed
name:
  en: Bağla Bay
  de: Bağla-Bucht
  tr: Bağla Koyu
  ru: Бухта Багла
  zh-Hans: 巴拉湾
description:
  en: >-
    Bağla lies on the south coast route between Kargı and Aspat, about 14 km from Bodrum, and is known locally for its fresh water. Aspat and its castle are just over the hill, so the two bays make an easy pair.
  de: >-
    Bağla liegt an der Südküstenroute zwischen Kargı und Aspat, rund 14 km von Bodrum, und ist in der Gegend für sein Süßwasser bekannt. Aspat mit seiner Burg liegt gleich hinter der Anhöhe, sodass sich beide Buchten gut verbinden lassen.
  tr: >-
    Bağla, Bodrum’a yaklaşık 14 km uzaklıkta, Kargı ile Aspat arasındaki güney sahil yolu üzerindedir ve yörede tatlı suyuyla bilinir. Aspat ve kalesi hemen tepenin ardında olduğundan iki koy kolayca birlikte gezilir.
  ru: >-
    Багла лежит на южной прибрежной дороге между Каргы и Аспатом, примерно в 14 км от Бодрума, и известна в округе своей пресной водой. Аспат с крепостью находится сразу за холмом, так что обе бухты удобно посетить вместе.
  zh-Hans: >-
    巴拉湾位于卡尔格与阿斯帕特之间的南岸公路沿线，距博德鲁姆约14公里，在当地以甘甜的淡水闻名。翻过山坡就是阿斯帕特及其城堡，两处海湾很适合一并游览。
sourceIds: [dieturkei-bodrum-surroundings, visitbodrum-torba, ozer-turgutreis]
lastChecked: 2027-01-11
pictures: [bagla-bay]
defaultVisitMinutes: 90
guidance:
  - kind: beach
    text:
      en: >-
        A resort hotel has its beach in the bay, and that beach has held a Blue Flag in the past. The award lasts only a year, so look for the flag on the day.
      de: >-
        In der Bucht liegt der Strand eines Ferienhotels, der früher schon die Blaue Flagge trug. Die Auszeichnung gilt nur ein Jahr; achten Sie also vor Ort auf die Flagge.
      tr: >-
        Koyda bir tatil otelinin plajı bulunur; bu plaj geçmişte Mavi Bayrak almıştır. Ödül yalnızca bir yıl geçerli olduğundan gittiğiniz gün bayrağa bakın.
      ru: >-
        В бухте находится пляж курортного отеля, который в прошлом получал Голубой флаг. Награда действует лишь год, поэтому проверьте на месте, поднят ли флаг.
      zh-Hans: >-
        湾内有一家度假酒店的海滩，过去曾获蓝旗认证。该认证有效期仅一年，请以当天是否悬挂蓝旗为准。
    sourceIds: [denizhaber-blue-flag]
