kind: market
title:
  en: Güvercinlik market
  de: Wochenmarkt in Güvercinlik
  tr: Güvercinlik pazarı
  ru: Рынок в Гюверджинлике
  zh-Hans: 居韦尔金利克集市
description:
  en: >-
    The day comes from one undated list, so ask locally before making a special trip.
  de: >-
    Der Wochentag stammt aus einer einzigen undatierten Liste; fragen Sie vor Ort nach, bevor Sie eigens hinfahren.
  tr: >-
    Pazarın kurulduğu gün tarihsiz tek bir listeye dayanıyor; özel olarak gidecekseniz önce çevreye sorun.
  ru: >-
    День недели указан лишь в одном списке без даты, поэтому уточните на месте, прежде чем ехать специально.
  zh-Hans: >-
    集市日期仅见于一份未注明日期的列表，专程前往之前请先向当地人确认。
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
