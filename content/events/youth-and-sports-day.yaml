kind: holiday
title:
  en: Commemoration of Atatürk, Youth and Sports Day
  de: Atatürk-Gedenktag, Tag der Jugend und des Sports
  tr: Atatürk’ü Anma, Gençlik ve Spor Bayramı
  ru: День памяти Ататюрка, молодёжи и спорта
  zh-Hans: 阿塔图尔克纪念日暨青年与体育节
description:
  en: >-
    Ceremonies and sports events recall the start of the independence movement in 1919; this year it falls on the last day of Kurban Bayramı.
  de: >-
    Feiern und Sportveranstaltungen erinnern an den Beginn der Unabhängigkeitsbewegung 1919; in diesem Jahr fällt der Tag auf das Ende des Opferfests.
  tr: >-
    Törenler ve spor etkinlikleriyle 1919’da Millî Mücadele’nin başlangıcı anılır; bu yıl Kurban Bayramı’nın son gününe denk geliyor.
  ru: >-
    Церемонии и спортивные соревнования напоминают о начале борьбы за независимость в 1919 году; в этом году праздник совпадает с последним днём Курбан-байрама.
  zh-Hans: >-
    各地以仪式和体育活动纪念1919年独立运动的开端；今年恰逢宰牲节最后一天。
startDate: 2027-05-19
endDate: 2027-05-19
sourceIds: [date-holidays-package, python-holidays-package, turkish-connextions-dates]
