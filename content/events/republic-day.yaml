kind: holiday
title:
  en: Republic Day
  de: Tag der Republik
  tr: Cumhuriyet Bayramı
  ru: День Республики
  zh-Hans: 共和国日
description:
  en: >-
    Celebrations of the republic’s founding in 1923 begin around midday on 28 October, when public offices and many businesses close.
  de: >-
    Die Feiern zur Gründung der Republik 1923 beginnen am 28. Oktober gegen Mittag, wenn Behörden und viele Betriebe schließen.
  tr: >-
    Cumhuriyet’in 1923’teki ilanının kutlamaları, resmî dairelerin ve birçok iş yerinin kapandığı 28 Ekim öğle saatlerinde başlar.
  ru: >-
    Празднование основания республики в 1923 году начинается около полудня 28 октября, когда закрываются учреждения и многие предприятия.
  zh-Hans: >-
    纪念1923年共和国成立的庆祝活动从10月28日中午前后开始，届时政府机构和许多商家关闭。
startDate: 2027-10-29
endDate: 2027-10-29
sourceIds: [date-holidays-package, python-holidays-package, pands-travel-holidays]
