kind: market
title:
  en: Yalıkavak market
  de: Wochenmarkt in Yalıkavak
  tr: Yalıkavak pazarı
  ru: Рынок в Ялыкаваке
  zh-Hans: 亚勒卡瓦克集市
description:
  en: >-
    A large market with sections for food, textiles and crafts; in summer, go early to avoid the heat.
  de: >-
    Ein großer Markt mit Bereichen für Lebensmittel, Textilien und Kunsthandwerk; kommen Sie im Sommer wegen der Hitze früh.
  tr: >-
    Yiyecek, tekstil ve el işi bölümleri olan büyük bir pazar; yazın sıcağa kalmamak için erken gidin.
  ru: >-
    Большой рынок с рядами продуктов, текстиля и ремесленных изделий; летом приходите пораньше, до жары.
  zh-Hans: >-
    大型集市，分为食品、纺织品和手工艺品区；夏季请早去以避开炎热。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: thursday
areaId: yalikavak
venue:
  en: Yalıkavak
  de: Yalıkavak
  tr: Yalıkavak
  ru: Ялыкавак
  zh-Hans: 亚勒卡瓦克
sourceIds:
  [
    bodrum-org-festivals,
    royal-asarlik-bazaars,
    dieturkei-yalikavak,
    bodrumsseiten-yalikavak,
    coffee-with-croissants-yalikavak,
  ]
