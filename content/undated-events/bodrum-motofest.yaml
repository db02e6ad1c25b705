title:
  en: International MotoFest
  de: Internationales MotoFest
  tr: Uluslararası MotoFest
  ru: Международный MotoFest
  zh-Hans: 国际摩托车节
description:
  en: >-
    A three-day motorcycle gathering, held on 12–14 September in 2025.
  de: >-
    Ein dreitägiges Motorradtreffen, 2025 vom 12. bis 14. September.
  tr: >-
    Üç günlük motosiklet buluşması; 2025’te 12–14 Eylül’de yapıldı.
  ru: >-
    Трёхдневный слёт мотоциклистов; в 2025 году прошёл 12–14 сентября.
  zh-Hans: >-
    为期三天的摩托车聚会，2025年于9月12日至14日举行。
venue:
  en: Gümbet
  de: Gümbet
  tr: Gümbet
  ru: Гюмбет
  zh-Hans: 古姆贝特
usualMonths: [9]
sourceIds: [haberport-autumn]
