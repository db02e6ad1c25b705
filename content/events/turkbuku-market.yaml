kind: market
title:
  en: Türkbükü market
  de: Wochenmarkt in Türkbükü
  tr: Türkbükü pazarı
  ru: Рынок в Тюркбюкю
  zh-Hans: 图尔克布库集市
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
areaId: golturkbuku
venue:
  en: Türkbükü
  de: Türkbükü
  tr: Türkbükü
  ru: Тюркбюкю
  zh-Hans: 图尔克布库
sourceIds: [royal-asarlik-bazaars]
