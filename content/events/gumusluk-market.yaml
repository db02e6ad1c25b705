kind: market
title:
  en: Gümüşlük market
  de: Wochenmarkt in Gümüşlük
  tr: Gümüşlük pazarı
  ru: Рынок в Гюмюшлюке
  zh-Hans: 居米什吕克集市
description:
  en: >-
    Mostly local produce, sold in the village rather than on the waterfront.
  de: >-
    Überwiegend Erzeugnisse aus der Gegend, verkauft im Dorf und nicht am Ufer.
  tr: >-
    Çoğunlukla yerel ürün satılır; pazar sahilde değil, köyün içinde kurulur.
  ru: >-
    В основном местные продукты; торгуют в самой деревне, а не на набережной.
  zh-Hans: >-
    以本地农产品为主，设在村里而非海边。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: wednesday
areaId: gumusluk
venue:
  en: Gümüşlük village, by the mosque
  de: Dorf Gümüşlük, bei der Moschee
  tr: Gümüşlük köyü, caminin yanı
  ru: Деревня Гюмюшлюк, у мечети
  zh-Hans: 居米什吕克村，清真寺旁
sourceIds: [bodrum-org-festivals, alaturka-gumusluk, peninsula-travel-guide-gumusluk-market]
