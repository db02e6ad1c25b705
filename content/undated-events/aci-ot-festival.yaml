title:
  en: Acı Ot wild herb festival
  de: Wildkräuterfest Acı Ot
  tr: Acı Ot Festivali
  ru: Фестиваль диких трав «Аджи От»
  zh-Hans: Acı Ot 野菜节
description:
  en: >-
    A free weekend of wild greens and local cooking. In 2026 it was scheduled for 28–29 March.
  de: >-
    Ein Wochenende mit Wildkräutern und regionaler Küche bei freiem Eintritt. 2026 war es für den 28. und 29. März angesetzt.
  tr: >-
    Yabani otlara ve yöre yemeklerine ayrılan ücretsiz bir hafta sonu. 2026’da 28–29 Mart için planlanmıştı.
  ru: >-
    Выходные, посвящённые диким травам и местной кухне; вход свободный. В 2026 году фестиваль был назначен на 28–29 марта.
  zh-Hans: >-
    以野菜和本地美食为主题的周末活动，免费入场。2026年定于3月28日至29日。
venue:
  en: Ortakent village
  de: Dorf Ortakent
  tr: Ortakent köyü
  ru: Деревня Ортакент
  zh-Hans: 奥塔肯特村
usualMonths: [3, 4]
sourceIds: [gundemfethiye-aci-ot, sonhavadis-aci-ot]
