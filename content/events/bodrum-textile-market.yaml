kind: market
title:
  en: Bodrum textile market
  de: Textilmarkt in Bodrum
  tr: Bodrum giysi pazarı
  ru: Текстильный рынок в Бодруме
  zh-Hans: 博德鲁姆纺织品集市
description:
  en: >-
    Regional fabrics, kilims, clothes and kitchenware fill the marketplace, and bargaining is expected.
  de: >-
    Stoffe aus der Region, Kelims, Kleidung und Küchenwaren füllen den Marktplatz; Handeln gehört dazu.
  tr: >-
    Pazar yeri yöre kumaşları, kilimler, giysiler ve mutfak eşyalarıyla dolar; pazarlık âdettendir.
  ru: >-
    Рынок заполняют местные ткани, килимы, одежда и кухонная утварь; здесь принято торговаться.
  zh-Hans: >-
    集市上摆满本地布料、基里姆地毯、服装和厨具，可以讨价还价。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: tuesday
areaId: bodrum-town
venue:
  en: Bodrum marketplace
  de: Marktplatz von Bodrum
  tr: Bodrum pazar yeri
  ru: Рыночная площадь Бодрума
  zh-Hans: 博德鲁姆集市场地
sourceIds: [bodrum-org-festivals, royal-asarlik-bazaars, peninsula-guide-market]
