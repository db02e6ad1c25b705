category: hotel
areaId: yalikavak
lat: 37.115
lon: 27.311
coordinateSource: >-
  Michelin Guide row "Kitchen By Osman Sezener", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv; anchor. Position of the on-site restaurant Kitchen By Osman Sezener.
coordinateLicense: unlicensed
name:
  en: The Bodrum EDITION
  de: The Bodrum EDITION
  tr: The Bodrum EDITION
  ru: The Bodrum EDITION
  zh-Hans: The Bodrum EDITION
description:
  en: >-
    The 108 rooms, suites and villas of this five-star hotel stand above terraces that step down to an infinity pool and private beach on Tilkicik Bay. It draws a sociable crowd and has a Michelin-starred restaurant. Electric carts take care of the slope, and Yalıkavak is five minutes by taxi.
  de: >-
    Die 108 Zimmer, Suiten und Villen dieses Fünf-Sterne-Hotels liegen über Terrassen, die zu Infinitypool und Privatstrand an der Tilkicik-Bucht abfallen. Es zieht ein geselliges Publikum an und hat ein Restaurant mit Michelin-Stern. Den Hang überwinden Elektrowagen, Yalıkavak ist fünf Taximinuten entfernt.
  tr: >-
    Bu beş yıldızlı otelin 108 oda, süit ve villası, Tilkicik Koyu’ndaki sonsuzluk havuzuna ve özel plaja inen terasların üzerinde yer alıyor. Eğlenceyi seven bir kitleyi çeker ve Michelin yıldızlı bir restoranı vardır. Yokuş elektrikli araçlarla çıkılır; Yalıkavak taksiyle beş dakikadır.
  ru: >-
    108 номеров, люксов и вилл этого пятизвёздочного отеля стоят над террасами, которые спускаются к панорамному бассейну и частному пляжу в бухте Тилькиджик. Публика здесь светская, есть ресторан со звездой Michelin. По склону возят электрокары, до Ялыкавака пять минут на такси.
  zh-Hans: >-
    这家五星级酒店共有108间客房、套房和别墅，下方层层露台通向蒂尔基吉克湾的无边泳池和私人海滩。客人多爱社交，酒店内有一家米其林星级餐厅。上下坡有电瓶车接送，乘出租车到亚勒卡瓦克需5分钟。
sourceIds:
  [cool-hunting-edition, inkl-edition, michelin-kitchen-by-osman-sezener, bodrum-otel-register, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-beach-resort]
defaultVisitMinutes: 60
phone: '+90 252 311 31 31'
website: https://www.editionhotels.com/bodrum/
priceText:
  en: >-
    About US$840 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 840 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 840 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 840 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为840美元。价格因日期和房型而异。
