kind: market
title:
  en: Güvercinlik market
  de: Wochenmarkt in Güvercinlik
  tr: Güvercinlik pazarı
  ru: Рынок в Гюверджинлике
  zh-Hans: 居韦尔金利克集市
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
areaId: guvercinlik
venue:
  en: Güvercinlik
  de: Güvercinlik
  tr: Güvercinlik
  ru: Гюверджинлик
  zh-Hans: 居韦尔金利克
sourceIds: [bodrum-org-festivals]
