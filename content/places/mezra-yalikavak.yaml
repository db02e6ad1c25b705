category: restaurant
areaId: yalikavak
lat: 37.115
lon: 27.3254
coordinateSource: >-
  Michelin Guide row "Mezra Yalıkavak", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Mezra Yalıkavak
  de: Mezra Yalıkavak
  tr: Mezra Yalıkavak
  ru: Mezra Yalıkavak
  zh-Hans: Mezra Yalıkavak
description:
  en: >-
    Open fire, brining and produce from the chef’s own farm shape the set menu at Mezra, which won a Michelin star in the 2026 guide. The room is tall and industrial, with a tandoor and a vegetable garden on site. Ask for a seat at the marble counter.
  de: >-
    Offenes Feuer, Eingelegtes und Erzeugnisse vom eigenen Hof des Küchenchefs prägen das Menü im Mezra, das im Guide 2026 einen Michelin-Stern erhielt. Der Raum ist hoch und industriell gehalten, ein Tandur und ein Gemüsegarten gehören dazu. Fragen Sie nach einem Platz an der Marmortheke.
  tr: >-
    2026 rehberinde Michelin yıldızı alan Mezra’nın menüsünü açık ateş, salamura ve şefin kendi çiftliğinden gelen ürünler belirliyor. Yüksek tavanlı, endüstriyel tarzdaki mekânın tandırı ve sebze bahçesi de var. Mermer tezgâhta yer isteyin.
  ru: >-
    Сет-меню ресторана Mezra, получившего звезду Michelin в гиде 2026 года, строится на открытом огне, солениях и продуктах с фермы шефа. Высокий зал оформлен в индустриальном стиле, есть тандыр и свой огород. Попросите место за мраморной стойкой.
  zh-Hans: >-
    Mezra 在2026年版指南中获得米其林一星，套餐以明火烹饪、盐渍工艺和主厨自家农场的食材为特色。餐厅层高开阔，为工业风格，设有馕坑和菜园。不妨要一个大理石吧台的座位。
sourceIds: [michelin-mezra-yalikavak, halktv-michelin]
lastChecked: 2027-01-11
pictures: [restaurant-fine-dining]
defaultVisitMinutes: 150
phone: '+90 532 232 72 74'
website: https://www.mezrayalikavak.com/
priceText:
  en: >-
    Michelin price band 4 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 4 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 4.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 4 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第4档（共4档，第4档最高）。
