category: restaurant
areaId: konacik
lat: 37.0465
lon: 27.3976
coordinateSource: >-
  Michelin Guide row "Kısmet Lokantası", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Kısmet Lokantası
  de: Kısmet Lokantası
  tr: Kısmet Lokantası
  ru: Kısmet Lokantası
  zh-Hans: Kısmet Lokantası
description:
  en: >-
    A busy lunch place in Konacık where locals eat traditional Turkish dishes such as meatballs with aubergine. Look along the counter and point at what you want. It holds a Bib Gourmand and is not open for dinner.
  de: >-
    Ein lebhaftes Mittagslokal in Konacık, in dem Einheimische traditionelle türkische Gerichte wie Köfte mit Aubergine essen. Schauen Sie sich an der Theke um und zeigen Sie auf das Gewünschte. Es trägt einen Bib Gourmand und ist abends geschlossen.
  tr: >-
    Konacık’ta, Bodrumluların patlıcanlı köfte gibi geleneksel yemekler için geldiği hareketli bir öğle lokantası. Tezgâha göz atıp istediğinizi seçersiniz. Bib Gourmand ödüllüdür; akşam yemeği için açık değildir.
  ru: >-
    Оживлённая локанта в Конаджике, где местные жители обедают традиционными блюдами вроде кёфте с баклажанами. Осмотрите прилавок и покажите, что вам положить. У заведения есть «Биб Гурман»; на ужин оно не работает.
  zh-Hans: >-
    科纳哲克一家热闹的午餐馆，本地人来这里吃茄子肉丸等传统土耳其菜。在柜台前看一看，指出想要的菜即可。餐馆获必比登推介，不供应晚餐。
sourceIds: [michelin-kismet-lokantasi, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [restaurant-grill]
defaultVisitMinutes: 60
phone: '+90 252 319 00 96'
website: https://www.kismetlokantasi.com/
hoursText:
  en: >-
    Monday to Saturday 09:00–18:00 in 2026. Hours can change with the season.
  de: >-
    Montag bis Samstag 09:00–18:00 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Pazartesiden cumartesiye 09:00–18:00 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    С понедельника по субботу 09:00–18:00, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    周一至周六 09:00–18:00（2026年信息）。营业时间可能随季节调整。
priceText:
  en: >-
    Michelin price band 1 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 1 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 1.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 1 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第1档（共4档，第4档最高）。
openingHours:
  sourceId: sehir-kesif-listings
  closedWeekdays: [sunday]
  periods:
    - { opens: '09:00', closes: '18:00' }
