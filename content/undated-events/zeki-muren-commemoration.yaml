title:
  en: Zeki Müren commemorations
  de: Gedenkfeiern für Zeki Müren
  tr: Zeki Müren’i anma törenleri
  ru: Дни памяти Зеки Мюрена
  zh-Hans: 泽基·穆伦纪念活动
description:
  en: >-
    Admirers of the singer gather at his former home. As of 2018, ceremonies were held each 24 September and 6 December.
  de: >-
    Verehrer des Sängers treffen sich in seinem früheren Wohnhaus. Nach dem Stand von 2018 fanden die Feiern jeweils am 24. September und 6. Dezember statt.
  tr: >-
    Sanatçının sevenleri, yaşadığı evde bir araya gelir. 2018 bilgisine göre törenler her yıl 24 Eylül ve 6 Aralık’ta yapılıyordu.
  ru: >-
    Поклонники певца собираются в доме, где он жил. По данным 2018 года, церемонии проходили ежегодно 24 сентября и 6 декабря.
  zh-Hans: >-
    歌迷们在这位歌唱家的故居相聚。据2018年的信息，纪念仪式于每年9月24日和12月6日举行。
venue:
  en: Zeki Müren Arts Museum
  de: Zeki-Müren-Kunstmuseum
  tr: Zeki Müren Sanat Müzesi
  ru: Дом-музей Зеки Мюрена
  zh-Hans: 泽基·穆伦艺术博物馆
usualMonths: [9, 12]
sourceIds: [ulusal-zeki-muren]
