kind: market
title:
  en: Gümbet market
  de: Wochenmarkt in Gümbet
  tr: Gümbet pazarı
  ru: Рынок в Гюмбете
  zh-Hans: 古姆贝特集市
description:
  en: >-
    A small food market with olives, fruit and cheeses such as tulum and aged kaşar.
  de: >-
    Ein kleiner Lebensmittelmarkt mit Oliven, Obst und Käsesorten wie Tulum und gereiftem Kaşar.
  tr: >-
    Zeytin, meyve ve tulum, eski kaşar gibi peynirlerin satıldığı küçük bir yiyecek pazarı.
  ru: >-
    Небольшой продуктовый рынок с оливками, фруктами и сырами, такими как тулум и выдержанный кашар.
  zh-Hans: >-
    小型食品集市，出售橄榄、水果以及 tulum、陈年 kaşar 等奶酪。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: sunday
areaId: gumbet
venue:
  en: Gümbet
  de: Gümbet
  tr: Gümbet
  ru: Гюмбет
  zh-Hans: 古姆贝特
sourceIds: [bodrum-org-festivals, firstchoice-gumbet]
