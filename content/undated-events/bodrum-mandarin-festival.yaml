title:
  en: Bodrum Mandarin Festival
  de: Mandarinenfest Bodrum
  tr: Bodrum Mandalin Festivali
  ru: Бодрумский фестиваль мандаринов
  zh-Hans: 博德鲁姆橘子节
description:
  en: >-
    A winter harvest festival with a parade. The 18th took place in December 2025.
  de: >-
    Ein winterliches Erntefest mit Umzug. Das 18. fand im Dezember 2025 statt.
  tr: >-
    Kortejli bir kış hasadı şenliği. 18’incisi Aralık 2025’te yapıldı.
  ru: >-
    Зимний праздник урожая с шествием. В 18-й раз он прошёл в декабре 2025 года.
  zh-Hans: >-
    带有巡游的冬季丰收节。第18届于2025年12月举行。
venue:
  en: Bitez village
  de: Dorf Bitez
  tr: Bitez köyü
  ru: Деревня Битез
  zh-Hans: 比泰兹村
usualMonths: [12]
sourceIds: [yenicag-mandarin]
