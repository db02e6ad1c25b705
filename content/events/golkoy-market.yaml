kind: market
title:
  en: Gölköy market
  de: Wochenmarkt in Gölköy
  tr: Gölköy pazarı
  ru: Рынок в Гёлькёе
  zh-Hans: 格尔柯伊集市
description:
  en: >-
    Confirm the day locally before making a special trip.
  de: >-
    Lassen Sie sich den Wochentag vor Ort bestätigen, bevor Sie eigens hinfahren.
  tr: >-
    Özel olarak gidecekseniz pazarın gününü önce çevreye sorun.
  ru: >-
    Прежде чем ехать специально, уточните день на месте.
  zh-Hans: >-
    专程前往之前，请先向当地人确认开市日。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: tuesday
areaId: golturkbuku
venue:
  en: Gölköy
  de: Gölköy
  tr: Gölköy
  ru: Гёлькёй
  zh-Hans: 格尔柯伊
sourceIds: [royal-asarlik-bazaars]
