kind: market
title:
  en: Milas market
  de: Wochenmarkt in Milas
  tr: Milas pazarı
  ru: Рынок в Миласе
  zh-Hans: 米拉斯集市
description:
  en: >-
    Food and clothing stalls in the inland town beyond the airport, a day trip from the peninsula.
  de: >-
    Lebensmittel- und Kleiderstände in der Stadt im Hinterland jenseits des Flughafens, ein Tagesausflug von der Halbinsel.
  tr: >-
    Havalimanının ötesindeki ilçede yiyecek ve giysi tezgâhları; yarımadadan günübirlik gidilir.
  ru: >-
    Продукты и одежда в городе за аэропортом, вдали от моря; с полуострова сюда ездят на день.
  zh-Hans: >-
    在机场另一侧的内陆城镇举行，有食品和服装摊位，可从半岛当日往返。
startDate: 2027-01-01
endDate: 2027-12-31
weekday: tuesday
venue:
  en: Milas
  de: Milas
  tr: Milas
  ru: Милас
  zh-Hans: 米拉斯
sourceIds: [bodrum-org-festivals, reisen-experten-bitez]
