kind: holiday
title:
  en: Victory Day
  de: Tag des Sieges
  tr: Zafer Bayramı
  ru: День Победы
  zh-Hans: 胜利日
description:
  en: >-
    Banks and public offices close for the anniversary of the deciding victory of the War of Independence in 1922.
  de: >-
    Zum Jahrestag des entscheidenden Sieges im Befreiungskrieg 1922 schließen Banken und Behörden.
  tr: >-
    Kurtuluş Savaşı’nı sonuca ulaştıran 1922 zaferinin yıl dönümünde bankalar ve resmî daireler kapalıdır.
  ru: >-
    В годовщину решающей победы 1922 года в Войне за независимость банки и учреждения закрыты.
  zh-Hans: >-
    这一天纪念1922年独立战争的决定性胜利，银行和政府机构关闭。
startDate: 2027-08-30
endDate: 2027-08-30
sourceIds: [date-holidays-package, python-holidays-package, pands-travel-holidays, istanbul-guide-holidays]
