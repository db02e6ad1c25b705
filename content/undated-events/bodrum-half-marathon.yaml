title:
  en: Bodrum Half Marathon
  de: Bodrum-Halbmarathon
  tr: Bodrum Yarı Maratonu
  ru: Бодрумский полумарафон
  zh-Hans: 博德鲁姆半程马拉松
description:
  en: >-
    Races of 21, 10 and 5 km, with a course past the Myndos Gate and the ancient theatre. The eighth was run on 5 October 2025.
  de: >-
    Läufe über 21, 10 und 5 km, mit einer Strecke vorbei am Myndos-Tor und am antiken Theater. Die achte Ausgabe fand am 5. Oktober 2025 statt.
  tr: >-
    Parkuru Myndos Kapısı ve antik tiyatrodan geçen 21, 10 ve 5 km’lik yarışlar. Sekizincisi 5 Ekim 2025’te koşuldu.
  ru: >-
    Забеги на 21, 10 и 5 км; трасса проходит мимо Миндских ворот и античного театра. Восьмой полумарафон состоялся 5 октября 2025 года.
  zh-Hans: >-
    设21公里、10公里和5公里项目，赛道经过明多斯门和古剧场。第八届于2025年10月5日举行。
venue:
  en: Belediye Meydanı, Bodrum
  de: Belediye Meydanı, Bodrum
  tr: Belediye Meydanı, Bodrum
  ru: Площадь Беледие, Бодрум
  zh-Hans: 博德鲁姆市政广场
usualMonths: [10]
sourceIds: [haberler-half-marathon]
