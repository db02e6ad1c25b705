title:
  en: Bodrum Jazz Festival
  de: Jazzfestival Bodrum
  tr: Bodrum Caz Festivali
  ru: Бодрумский джазовый фестиваль
  zh-Hans: 博德鲁姆爵士音乐节
description:
  en: >-
    Concerts at several venues around the peninsula. The month has varied: June in 2023, but September for the first festival in 2017.
  de: >-
    Konzerte an mehreren Orten der Halbinsel. Der Monat wechselte: 2023 war es der Juni, beim ersten Festival 2017 der September.
  tr: >-
    Yarımadanın çeşitli mekânlarında konserler. Ayı değişebiliyor: 2023’te haziranda, 2017’deki ilk festival ise eylülde yapıldı.
  ru: >-
    Концерты на нескольких площадках полуострова. Месяц менялся: в 2023 году это был июнь, а первый фестиваль в 2017-м прошёл в сентябре.
  zh-Hans: >-
    在半岛多处场地举办音乐会。举办月份有过变化：2023年在6月，2017年的首届则在9月。
venue:
  en: Dibeklihan and other venues
  de: Dibeklihan und weitere Spielorte
  tr: Dibeklihan ve diğer mekânlar
  ru: Дибеклихан и другие площадки
  zh-Hans: Dibeklihan 等场地
usualMonths: [6, 9]
sourceIds: [bodrumhabermerkezi-jazz, hurriyet-jazz]
