category: beach
areaId: kadikalesi
lat: 37.0281
lon: 27.2513
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt (anchor). Village point; the castle remains and chapel are not located separately.
coordinateLicense: open
name:
  en: Kadıkalesi Beach
  de: Strand von Kadıkalesi
  tr: Kadıkalesi Plajı
  ru: Пляж Кадыкалеси
  zh-Hans: 卡德卡莱西海滩
description:
  en: >-
    This small seaside village among citrus trees lies between Turgutreis and Gümüşlük, a retreat for anyone who finds the larger resorts too busy. A few bars and restaurants serve the beach. The name means “Judge’s Castle”, after a judge who is said to have lived in the old fortress here.
  de: >-
    Das kleine Küstendorf inmitten von Zitrusbäumen liegt zwischen Turgutreis und Gümüşlük, ein Rückzugsort für alle, denen die größeren Ferienorte zu voll sind. Einige Bars und Restaurants versorgen den Strand. Der Name bedeutet „Burg des Richters“, nach einem Richter, der in der alten Festung gelebt haben soll.
  tr: >-
    Narenciye ağaçları arasındaki bu küçük sahil köyü, Turgutreis ile Gümüşlük arasındadır ve büyük tatil beldelerini fazla kalabalık bulanlara uygundur. Plajda birkaç bar ve restoran hizmet verir. Adını, buradaki eski kalede yaşadığı söylenen bir kadıdan alır.
  ru: >-
    Эта приморская деревушка среди цитрусовых деревьев лежит между Тургутрейсом и Гюмюшлюком и подойдёт тем, кому на больших курортах слишком шумно. У пляжа работают несколько баров и ресторанов. Название означает «крепость судьи»: по преданию, в здешней старой крепости жил судья.
  zh-Hans: >-
    这座柑橘树环绕的海边小村位于图尔古特雷斯与居米什吕克之间，适合嫌大型度假地太喧闹的人。海滩边有几家酒吧和餐厅。地名意为“法官的城堡”，相传曾有一位法官住在这里的古堡中。
sourceIds: [gulet-kadikalesi, dieturkei-turgutreis]
lastChecked: 2027-01-11
pictures: [kadikalesi-beach]
defaultVisitMinutes: 90
guidance:
  - kind: beach
    text:
      en: >-
        The strip of fine sand is narrow, and a wooden jetty gives another way into the water. Hills shield the village from the strongest winds.
      de: >-
        Der Streifen aus feinem Sand ist schmal; ins Wasser kommen Sie auch über einen Holzsteg. Hügel schirmen das Dorf vor den stärksten Winden ab.
      tr: >-
        İnce kumlu şerit dardır; denize ahşap iskeleden de girilebilir. Tepeler köyü en sert rüzgârlardan korur.
      ru: >-
        Полоса мелкого песка узкая; в воду можно спуститься и с деревянного пирса. Холмы защищают деревню от самых сильных ветров.
      zh-Hans: >-
        细沙滩较窄，也可以从木栈桥下水。山丘为村子挡住了最猛烈的风。
    sourceIds: [gulet-kadikalesi]
