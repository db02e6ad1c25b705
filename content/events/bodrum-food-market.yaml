kind: market
title:
  en: Bodrum food market
  de: Lebensmittelmarkt in Bodrum
  tr: Bodrum sebze ve meyve pazarı
  ru: Продуктовый рынок в Бодруме
  zh-Hans: 博德鲁姆食品集市
description:
  en: >-
    The town’s market for local fruit and vegetables; some guides list Thursday as well.
  de: >-
    Der Markt der Stadt für Obst und Gemüse aus der Gegend; manche Reiseführer nennen auch den Donnerstag.
  tr: >-
    Şehrin yerel sebze ve meyve pazarı; bazı rehberlere göre perşembe günleri de kurulur.
  ru: >-
    Городской рынок местных фруктов и овощей; некоторые путеводители называют ещё и четверг.
  zh-Hans: >-
    城里出售本地水果和蔬菜的集市；有的指南称周四也开市。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: friday
areaId: bodrum-town
venue:
  en: Bodrum marketplace
  de: Marktplatz von Bodrum
  tr: Bodrum pazar yeri
  ru: Рыночная площадь Бодрума
  zh-Hans: 博德鲁姆集市场地
sourceIds: [bodrum-org-festivals, royal-asarlik-bazaars, peninsula-guide-market]
