title:
  en: Turgut Reis commemoration
  de: Gedenkfest für Turgut Reis
  tr: Turgut Reis’i anma etkinlikleri
  ru: Дни памяти Тургут-реиса
  zh-Hans: 图尔古特·雷斯纪念活动
description:
  en: >-
    The town remembers the Ottoman admiral whose name it bears. One undated list gives 23 June.
  de: >-
    Der Ort erinnert an den osmanischen Admiral, dessen Namen er trägt. Eine undatierte Liste nennt den 23. Juni.
  tr: >-
    Belde, adını taşıdığı Osmanlı amiralini anar. Tarihsiz bir listede 23 Haziran olarak geçiyor.
  ru: >-
    Город вспоминает османского адмирала, чьё имя он носит. В одном списке без даты указано 23 июня.
  zh-Hans: >-
    小镇以这位奥斯曼海军将领命名，每年举行活动纪念他。一份未注明年份的列表给出的日期是6月23日。
venue:
  en: Turgutreis
  de: Turgutreis
  tr: Turgutreis
  ru: Тургутрейс
  zh-Hans: 图尔古特雷斯
usualMonths: [6]
sourceIds: [bodrum-org-festivals, wikivoyage-turgutreis]
