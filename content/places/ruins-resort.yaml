category: hotel
areaId: yalikavak
lat: 37.1168
lon: 27.3067
coordinateSource: >-
  Michelin Guide row "Miraj", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv; anchor. Position of the on-site restaurant Miraj.
coordinateLicense: unlicensed
name:
  en: Ruins Luxury Resort
  de: Ruins Luxury Resort
  tr: Ruins Luxury Resort
  ru: Ruins Luxury Resort
  zh-Hans: Ruins Luxury Resort
aliases: [Miraj]
description:
  en: >-
    A resort in the Tilkicik area of Yalıkavak whose infinity pool faces the bay and the sunset. The terrace beside it belongs to Miraj, a Michelin-listed restaurant that cooks with Anatolian and Aegean produce.
  de: >-
    Ein Resort im Gebiet Tilkicik bei Yalıkavak, dessen Infinitypool zur Bucht und zum Sonnenuntergang blickt. Die Terrasse daneben gehört zum Miraj, einem von Michelin empfohlenen Restaurant mit anatolischen und ägäischen Produkten.
  tr: >-
    Yalıkavak’ın Tilkicik mevkiinde, sonsuzluk havuzu koya ve gün batımına bakan bir otel. Havuzun yanındaki teras, Anadolu ve Ege ürünleriyle çalışan, Michelin Rehberi’ndeki Miraj restoranına ait.
  ru: >-
    Курортный отель в районе Тилькиджик в Ялыкаваке; его панорамный бассейн обращён к бухте и закату. Терраса рядом принадлежит ресторану Miraj из гида Michelin, где готовят из анатолийских и эгейских продуктов.
  zh-Hans: >-
    位于亚勒卡瓦克蒂尔基吉克一带的度假酒店，无边泳池正对海湾和落日。池畔露台属于入选米其林指南的 Miraj 餐厅，菜品选用安纳托利亚和爱琴海食材。
sourceIds: [michelin-miraj, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-hillside-pool]
defaultVisitMinutes: 60
phone: '+90 252 385 30 01'
priceText:
  en: >-
    About US$300 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 300 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 300 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 300 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为300美元。价格因日期和房型而异。
