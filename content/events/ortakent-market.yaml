kind: market
title:
  en: Ortakent market
  de: Wochenmarkt in Ortakent
  tr: Ortakent pazarı
  ru: Рынок в Ортакенте
  zh-Hans: 奥塔肯特集市
description:
  en: >-
    The midweek open-air market in the middle of the peninsula.
  de: >-
    Der Markt unter freiem Himmel zur Wochenmitte, im Zentrum der Halbinsel.
  tr: >-
    Yarımadanın ortasında, hafta ortasında kurulan açık pazar.
  ru: >-
    Уличный рынок в середине недели в центре полуострова.
  zh-Hans: >-
    每周三在半岛中部举行的露天集市。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: wednesday
areaId: ortakent-yahsi
venue:
  en: Ortakent
  de: Ortakent
  tr: Ortakent
  ru: Ортакент
  zh-Hans: 奥塔肯特
sourceIds: [bodrum-org-festivals, royal-asarlik-bazaars]
