category: bay
areaId: yalikavak
lat: 37.1195
lon: 27.2902
coordinateSource: >-
  Google Places export ChIJ9UFDnD1xvhQRDpnj1NbRahQ, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Tilkicik Bay
  de: Tilkicik-Bucht
  tr: Tilkicik Koyu
  ru: Бухта Тилькиджик
  zh-Hans: 蒂尔基吉克湾
description:
  en: >-
    Tilkicik is one of several bays around Yalıkavak, along with Paşa and Ağaçbaşı. Try it if the narrow beaches in town feel cramped.
  de: >-
    Tilkicik ist neben Paşa und Ağaçbaşı eine von mehreren Buchten rund um Yalıkavak. Einen Versuch ist sie wert, wenn Ihnen die schmalen Strände im Ort zu eng sind.
  tr: >-
    Tilkicik, Paşa ve Ağaçbaşı ile birlikte Yalıkavak çevresindeki koylardan biridir. Merkezdeki dar plajlar size sıkışık gelirse burayı deneyin.
  ru: >-
    Тилькиджик — одна из нескольких бухт в окрестностях Ялыкавака, наряду с Пашой и Агачбаши. Загляните сюда, если на узких городских пляжах вам тесно.
  zh-Hans: >-
    蒂尔基吉克与帕夏、阿奇巴舍同为亚勒卡瓦克周边的海湾。如果觉得镇上狭窄的海滩太局促，可以来这里看看。
sourceIds: [bodrumsseiten-yalikavak, turkish-travel-blog-yalikavak]
lastChecked: 2027-01-11
pictures: [tilkicik-bay]
defaultVisitMinutes: 90
guidance:
  - kind: beach
    text:
      en: >-
        The bay has a wide sandy beach. Expect a breeze, as the Yalıkavak coast gets more wind than anywhere else on the peninsula.
      de: >-
        Die Bucht hat einen weiten Sandstrand. Rechnen Sie mit einer Brise, denn an der Küste von Yalıkavak weht mehr Wind als sonst auf der Halbinsel.
      tr: >-
        Koyda geniş bir kumsal vardır. Yalıkavak kıyıları yarımadanın en çok rüzgâr alan yeri olduğundan esintiye hazırlıklı olun.
      ru: >-
        В бухте широкий песчаный пляж. Будьте готовы к ветру: побережье Ялыкавака — самое ветреное на полуострове.
      zh-Hans: >-
        湾内有宽阔的沙滩。亚勒卡瓦克沿岸是半岛上风最多的地方，请做好有风的准备。
    sourceIds: [bodrumsseiten-yalikavak]
