category: service
areaId: guvercinlik
lat: 37.2493
lon: 27.664
coordinateSource: >-
  OurAirports record 4567 (LTFE). Airfield reference point, outside the peninsula bounds; areaId is the nearest area.
coordinateLicense: open
name:
  en: Milas–Bodrum Airport
  de: Flughafen Milas-Bodrum
  tr: Milas-Bodrum Havalimanı
  ru: Аэропорт Милас-Бодрум
  zh-Hans: 米拉斯-博德鲁姆机场
aliases: [BJV]
description:
  en: >-
    The peninsula’s airport (BJV) lies about 35 km north-east of Bodrum town, some 40 minutes by road. Domestic and international flights use separate terminals, so tell your driver which you need. Havaş and Muttaş run buses to Bodrum.
  de: >-
    Der Flughafen der Halbinsel (BJV) liegt etwa 35 km nordöstlich von Bodrum, rund 40 Autominuten entfernt. Inlands- und Auslandsflüge nutzen getrennte Terminals; sagen Sie dem Fahrer, zu welchem Sie müssen. Busse von Havaş und Muttaş fahren nach Bodrum.
  tr: >-
    Yarımadanın havalimanı (BJV), Bodrum merkezin yaklaşık 35 km kuzeydoğusunda, karayoluyla 40 dakika kadar uzaklıktadır. İç ve dış hat terminalleri ayrı olduğundan şoföre hangisine gideceğinizi söyleyin. Bodrum’a Havaş ve Muttaş otobüsleri çalışır.
  ru: >-
    Аэропорт полуострова (BJV) находится примерно в 35 км к северо-востоку от Бодрума, около 40 минут на машине. У внутренних и международных рейсов разные терминалы, поэтому скажите водителю, какой вам нужен. В Бодрум ходят автобусы Havaş и Muttaş.
  zh-Hans: >-
    半岛的机场（BJV）位于博德鲁姆城区东北约35公里处，车程约40分钟。国内和国际航班使用不同的航站楼，请告诉司机您要去哪一个。Havaş 和 Muttaş 均有巴士开往博德鲁姆。
sourceIds: [bodrums-org-airport, clousun-bodrum, 48haber-bodrum, airportnavi-bjv]
lastChecked: 2027-01-11
pictures: [service-airport]
defaultVisitMinutes: 120
