kind: market
title:
  en: Turgutreis market
  de: Wochenmarkt in Turgutreis
  tr: Turgutreis pazarı
  ru: Рынок в Тургутрейсе
  zh-Hans: 图尔古特雷斯集市
description:
  en: >-
    Food and clothing are sold in separate sections.
  de: >-
    Lebensmittel und Kleidung werden in getrennten Bereichen verkauft.
  tr: >-
    Yiyecek ve giysi ayrı bölümlerde satılır.
  ru: >-
    Продукты и одежду продают в отдельных секциях.
  zh-Hans: >-
    食品和服装分区出售。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: saturday
areaId: turgutreis
venue:
  en: Turgutreis
  de: Turgutreis
  tr: Turgutreis
  ru: Тургутрейс
  zh-Hans: 图尔古特雷斯
sourceIds: [bodrum-org-festivals, royal-asarlik-bazaars, hurriyet-de-turgutreis, milesmorgan-turgutreis]
