title:
  en: Sarı Yaz culture and arts festival
  de: Kultur- und Kunstfestival Sarı Yaz
  tr: Sarı Yaz Kültür ve Sanat Festivali
  ru: Фестиваль культуры и искусства «Сары Яз»
  zh-Hans: Sarı Yaz 文化艺术节
description:
  en: >-
    Named after the “yellow summer”, as locals call early autumn. In 2025 it ran from 10 to 15 October.
  de: >-
    Benannt nach dem „gelben Sommer“, wie der Frühherbst hier heißt. 2025 dauerte es vom 10. bis 15. Oktober.
  tr: >-
    Adını, Bodrumluların sonbahar başına verdiği “sarı yaz” isminden alır. 2025’te 10–15 Ekim arasında yapıldı.
  ru: >-
    Назван в честь «жёлтого лета» — так здесь зовут начало осени. В 2025 году проходил с 10 по 15 октября.
  zh-Hans: >-
    得名于当地人对初秋的称呼“黄色夏天”。2025年于10月10日至15日举行。
venue:
  en: Herodot Cultural Centre and other venues
  de: Kulturzentrum Herodot und weitere Orte
  tr: Herodot Kültür Merkezi ve diğer mekânlar
  ru: Культурный центр «Геродот» и другие площадки
  zh-Hans: 希罗多德文化中心等场地
usualMonths: [10]
sourceIds: [haberekspres-sari-yaz, haberport-autumn]
