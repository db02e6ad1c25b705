title:
  en: Turgut Reis commemoration
  de: Gedenkfest für Turgut Reis
  tr: Turgut Reis’i anma etkinlikleri
  ru: Дни памяти Тургут-реиса
  zh-Hans: 图尔古特·雷斯纪念活动
description:
  en: >-
    The town remembers the Ottoman admiral whose name it bears. The commemoration has fallen on 23 June in the past.
  de: >-
    Der Ort erinnert an den osmanischen Admiral, dessen Namen er trägt. Früher fand das Fest am 23. Juni statt.
  tr: >-
    Belde, adını taşıdığı Osmanlı amiralini anar. Geçmişte 23 Haziran’da yapılmıştır.
  ru: >-
    Город вспоминает османского адмирала, чьё имя он носит. В прошлом праздник проходил 23 июня.
  zh-Hans: >-
    小镇以这位奥斯曼海军将领命名，每年举行活动纪念他。往年曾在6月23日举行。
venue:
  en: Turgutreis
  de: Turgutreis
  tr: Turgutreis
  ru: Тургутрейс
  zh-Hans: 图尔古特雷斯
usualMonths: [6]
sourceIds: [bodrum-org-festivals, wikivoyage-turgutreis]
