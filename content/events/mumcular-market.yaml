kind: market
title:
  en: Mumcular market
  de: Wochenmarkt in Mumcular
  tr: Mumcular pazarı
  ru: Рынок в Мумджуларе
  zh-Hans: 穆姆朱拉尔集市
description:
  en: >-
    Food and clothing stalls spread through the streets of this inland town from early morning; most are gone by 13:00.
  de: >-
    Vom frühen Morgen an ziehen sich Lebensmittel- und Kleiderstände durch die Straßen des Orts im Hinterland; um 13 Uhr sind die meisten abgebaut.
  tr: >-
    İç kesimdeki bu beldenin sokaklarına sabah erkenden yiyecek ve giysi tezgâhları kurulur; çoğu 13:00’te toplanmış olur.
  ru: >-
    С раннего утра улицы этого городка вдали от моря занимают прилавки с продуктами и одеждой; к 13:00 большинство уже сворачивается.
  zh-Hans: >-
    从清晨起，食品和服装摊位就摆满这座内陆小镇的街道；到13:00大多已收摊。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: sunday
venue:
  en: Mumcular
  de: Mumcular
  tr: Mumcular
  ru: Мумджулар
  zh-Hans: 穆姆朱拉尔
sourceIds: [bodrum-org-festivals, backtobodrum-mumcular-market]
