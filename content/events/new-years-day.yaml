kind: holiday
title:
  en: New Year’s Day
  de: Neujahr
  tr: Yılbaşı
  ru: Новый год
  zh-Hans: 元旦
description:
  en: >-
    Banks and public offices are closed for the day.
  de: >-
    Banken und Behörden bleiben den ganzen Tag geschlossen.
  tr: >-
    Bankalar ve resmî daireler gün boyu kapalıdır.
  ru: >-
    Банки и государственные учреждения весь день закрыты.
  zh-Hans: >-
    银行和政府机构全天关闭。
startDate: 2027-01-01
endDate: 2027-01-01
sourceIds: [date-holidays-package, python-holidays-package, istanbul-guide-holidays]
