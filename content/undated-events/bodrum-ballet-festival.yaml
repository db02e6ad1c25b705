title:
  en: International Bodrum Ballet Festival
  de: Internationales Ballettfestival Bodrum
  tr: Uluslararası Bodrum Bale Festivali
  ru: Международный фестиваль балета в Бодруме
  zh-Hans: 博德鲁姆国际芭蕾舞节
description:
  en: >-
    Evening performances inside the castle walls. In 2025 they ran from 1 to 25 August.
  de: >-
    Abendvorstellungen innerhalb der Burgmauern. 2025 fanden sie vom 1. bis 25. August statt.
  tr: >-
    Kale surlarının içinde akşam temsilleri. 2025’te 1–25 Ağustos arasında yapıldı.
  ru: >-
    Вечерние спектакли в стенах замка. В 2025 году они шли с 1 по 25 августа.
  zh-Hans: >-
    在城堡内举行的晚间演出。2025年的演出时间为8月1日至25日。
venue:
  en: Bodrum Castle
  de: Burg von Bodrum
  tr: Bodrum Kalesi
  ru: Замок Святого Петра
  zh-Hans: 博德鲁姆城堡
usualMonths: [8]
sourceIds: [egeyedair-ballet, dailysabah-ballet, firstchoice-gumbet]
