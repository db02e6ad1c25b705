category: restaurant
areaId: yalikavak
lat: 37.1037
lon: 27.2831
coordinateSource: >-
  Michelin Guide row "Sait", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Sait
  de: Sait
  tr: Sait
  ru: Sait
  zh-Hans: Sait
aliases: [Balıkçı Sait]
description:
  en: >-
    A family-run fish restaurant among the yachts and boutiques of Yalıkavak Marina. Choose from the day’s catch laid out on ice, or from a long menu rooted in home cooking.
  de: >-
    Ein familiengeführtes Fischrestaurant zwischen den Yachten und Boutiquen der Marina Yalıkavak. Wählen Sie aus dem Tagesfang auf Eis oder von einer langen Karte, die auf Hausmannskost beruht.
  tr: >-
    Yalıkavak Marina’nın yatları ve butikleri arasında bir aile işletmesi olan balık restoranı. Buz üstünde sergilenen günün balıklarından ya da ev mutfağına dayanan geniş menüden seçebilirsiniz.
  ru: >-
    Семейный рыбный ресторан среди яхт и бутиков марины Ялыкавака. Выбирайте из свежего улова на льду или из большого меню, основанного на домашней кухне.
  zh-Hans: >-
    一家家族经营的鱼餐厅，坐落在亚勒卡瓦克游艇码头的游艇和精品店之间。可从冰台上的当日渔获中挑选，也可从以家常菜为本的丰富菜单中点菜。
sourceIds: [michelin-sait, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [restaurant-seafront]
defaultVisitMinutes: 105
phone: '+90 538 970 66 72'
website: https://www.sait.com.tr/
hoursText:
  en: >-
    Daily 12:00–23:30 in 2026. Hours can change with the season.
  de: >-
    Täglich 12:00–23:30 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Her gün 12:00–23:30 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    Ежедневно 12:00–23:30, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    每天 12:00–23:30（2026年信息）。营业时间可能随季节调整。
priceText:
  en: >-
    Michelin price band 3 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 3 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 3.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 3 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第3档（共4档，第4档最高）。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '12:00', closes: '23:30' }
