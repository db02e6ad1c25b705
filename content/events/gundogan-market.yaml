kind: market
title:
  en: Gündoğan market
  de: Wochenmarkt in Gündoğan
  tr: Gündoğan pazarı
  ru: Рынок в Гюндогане
  zh-Hans: 京多安集市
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
weekday: wednesday
areaId: gundogan
venue:
  en: Gündoğan
  de: Gündoğan
  tr: Gündoğan
  ru: Гюндоган
  zh-Hans: 京多安
sourceIds: [royal-asarlik-bazaars]
