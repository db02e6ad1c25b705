kind: holiday
title:
  en: Ramazan Bayramı (Eid al-Fitr)
  de: Ramazan Bayramı (Zuckerfest)
  tr: Ramazan Bayramı
  ru: Рамазан-байрам
  zh-Hans: 开斋节
description:
  en: >-
    Families mark the end of the fast with visits and sweets; banks and offices close from midday on 8 March, and state museums usually open only after noon on the first day.
  de: >-
    Familien feiern das Ende des Fastens mit Besuchen und Süßigkeiten; Banken und Ämter schließen ab dem Mittag des 8. März, staatliche Museen öffnen am ersten Tag meist erst nachmittags.
  tr: >-
    Oruç ayının bitişi ziyaretler ve şekerlerle kutlanır; bankalar ve daireler 8 Mart öğleden itibaren kapanır, devlet müzeleri ilk gün genellikle öğleden sonra açılır.
  ru: >-
    Окончание поста отмечают визитами и сладостями; банки и учреждения закрываются с полудня 8 марта, а государственные музеи в первый день обычно открываются только после обеда.
  zh-Hans: >-
    人们走亲访友、分享甜食，庆祝斋月结束；银行和机关从3月8日中午起关闭，国立博物馆在节日第一天通常下午才开放。
startDate: 2027-03-09
endDate: 2027-03-11
sourceIds: [python-holidays-package, date-holidays-package, istanbul-guide-holidays, anadolugazete-museum-hours]
