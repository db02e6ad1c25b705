kind: market
title:
  en: Türkbükü market
  de: Wochenmarkt in Türkbükü
  tr: Türkbükü pazarı
  ru: Рынок в Тюркбюкю
  zh-Hans: 图尔克布库集市
description:
  en: >-
    Confirm the day locally before making a special trip.
  de: >-
    Lassen Sie sich den Wochentag vor Ort bestätigen, bevor Sie eigens hinfahren.
  tr: >-
    Özel olarak gidecekseniz pazarın gününü önce çevreye sorun.
  ru: >-
    Прежде чем ехать специально, уточните день на месте.
  zh-Hans: >-
    专程前往之前，请先向当地人确认开市日。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: monday
areaId: golturkbuku
venue:
  en: Türkbükü
  de: Türkbükü
  tr: Türkbükü
  ru: Тюркбюкю
  zh-Hans: 图尔克布库
sourceIds: [royal-asarlik-bazaars]
