kind: holiday
title:
  en: Kurban Bayramı (Eid al-Adha)
  de: Kurban Bayramı (Opferfest)
  tr: Kurban Bayramı
  ru: Курбан-байрам
  zh-Hans: 宰牲节
description:
  en: >-
    Much of the country travels for the Feast of the Sacrifice, so expect full hotels, crowded beaches and queues on the roads, with banks and offices shut from midday on 15 May.
  de: >-
    Zum Opferfest verreist ein großer Teil des Landes, rechnen Sie also mit vollen Hotels und Stränden und mit Staus; Banken und Ämter schließen ab dem Mittag des 15. Mai.
  tr: >-
    Bayramda ülkenin büyük bölümü yola çıktığı için oteller dolar, plajlar kalabalıklaşır, yollarda kuyruk olur; bankalar ve daireler 15 Mayıs öğleden itibaren kapalıdır.
  ru: >-
    На праздник жертвоприношения в поездки отправляется значительная часть страны, поэтому отели и пляжи переполнены, на дорогах пробки, а банки и учреждения закрыты с полудня 15 мая.
  zh-Hans: >-
    节日期间全国许多人出行，酒店客满、海滩拥挤、道路排起长队，银行和机关从5月15日中午起关闭。
startDate: 2027-05-16
endDate: 2027-05-19
sourceIds: [python-holidays-package, date-holidays-package, istanbul-guide-holidays, dha-holiday-crowds, akittv-traffic]
