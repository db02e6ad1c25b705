kind: market
title:
  en: Gündoğan market
  de: Wochenmarkt in Gündoğan
  tr: Gündoğan pazarı
  ru: Рынок в Гюндогане
  zh-Hans: 京多安集市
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
weekday: wednesday
areaId: gundogan
venue:
  en: Gündoğan
  de: Gündoğan
  tr: Gündoğan
  ru: Гюндоган
  zh-Hans: 京多安
sourceIds: [royal-asarlik-bazaars]
