title:
  en: The Bodrum Cup
  de: The Bodrum Cup
  tr: The Bodrum Cup
  ru: Регата The Bodrum Cup
  zh-Hans: 博德鲁姆杯帆船赛
description:
  en: >-
    A sailing regatta held since 1989, around the third week of October. In 2024 it ran from 21 to 26 October.
  de: >-
    Eine Segelregatta, die seit 1989 um die dritte Oktoberwoche stattfindet. 2024 dauerte sie vom 21. bis 26. Oktober.
  tr: >-
    1989’dan beri ekimin üçüncü haftası dolaylarında düzenlenen yelken yarışı. 2024’te 21–26 Ekim arasında yapıldı.
  ru: >-
    Парусная регата, которую проводят с 1989 года примерно на третьей неделе октября. В 2024 году она шла с 21 по 26 октября.
  zh-Hans: >-
    始于1989年的帆船赛，通常在10月第三周前后举行。2024年的赛期为10月21日至26日。
venue:
  en: Bodrum harbour and nearby bays
  de: Hafen von Bodrum und nahe Buchten
  tr: Bodrum limanı ve çevre koylar
  ru: Гавань Бодрума и соседние бухты
  zh-Hans: 博德鲁姆港及附近海湾
usualMonths: [10]
sourceIds: [haberler-bodrum-cup, hurriyet-daily-bodrum-cup]
