title:
  en: Bodrum camel wrestling festival
  de: Kamelringen in Bodrum
  tr: Bodrum Deve Güreşi Festivali
  ru: Фестиваль верблюжьих боёв в Бодруме
  zh-Hans: 博德鲁姆骆驼摔跤节
description:
  en: >-
    Camels parade through town and wrestle the next day, usually on a weekend in early January. In 2025 it was held on 4–5 January.
  de: >-
    Die Kamele ziehen durch die Stadt und ringen am Tag darauf, meist an einem Wochenende Anfang Januar. 2025 fand das Fest am 4. und 5. Januar statt.
  tr: >-
    Develer önce şehirde geçit yapar, ertesi gün güreşir; genellikle ocak başındaki bir hafta sonuna denk gelir. 2025’te 4–5 Ocak’ta yapıldı.
  ru: >-
    Верблюдов проводят по городу, а на следующий день они борются; обычно это выходные в начале января. В 2025 году фестиваль прошёл 4–5 января.
  zh-Hans: >-
    骆驼先在城中巡游，次日进行摔跤，通常安排在1月初的周末。2025年于1月4日至5日举行。
venue:
  en: Kızılağaç arena
  de: Arena Kızılağaç
  tr: Kızılağaç arenası
  ru: Арена в Кызылагаче
  zh-Hans: Kızılağaç 竞技场
usualMonths: [1]
sourceIds: [xbodrum-camel-wrestling, turkiyeturizm-camel-wrestling]
