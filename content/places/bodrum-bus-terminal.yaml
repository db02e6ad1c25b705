category: service
areaId: torba
lat: 37.0639
lon: 27.4636
coordinateSource: >-
  Nominatim result, github.com/furkandogmus/emanetcim/blob/86887b3fc971c661f6a623b4b1a5b5a8838287d5/scripts/prelaunch-points.ts
coordinateLicense: open
name:
  en: Bodrum Intercity Bus Terminal
  de: Fernbusbahnhof Bodrum
  tr: Bodrum Otogarı
  ru: Междугородний автовокзал Бодрума
  zh-Hans: 博德鲁姆长途汽车站
aliases: [Otogar, Bus station, Coach station, Busbahnhof, 汽车站]
description:
  en: >-
    Long-distance coaches use this terminal at the Torba junction, outside Bodrum town. Most peninsula minibuses leave from the central minibus station (Merkez Garaj) instead. Local buses link the two.
  de: >-
    Fernbusse nutzen dieses Terminal an der Kreuzung Torba außerhalb von Bodrum. Die meisten Minibusse der Halbinsel fahren dagegen an der zentralen Minibusstation (Merkez Garaj) ab. Linienbusse verbinden die beiden.
  tr: >-
    Şehirlerarası otobüsler, Bodrum merkezin dışında, Torba kavşağındaki bu terminali kullanır. Yarımada dolmuşlarının çoğu ise Merkez Garaj’dan kalkar. İkisi arasında şehir içi otobüsler çalışır.
  ru: >-
    Междугородние автобусы приходят на этот вокзал у развязки Торба, за пределами Бодрума. Большинство маршруток по полуострову отправляется с центральной станции (Merkez Garaj). Между ними ходят местные автобусы.
  zh-Hans: >-
    长途巴士使用这座位于博德鲁姆城外托尔巴路口的车站。半岛上的小巴则大多从中心小巴站（Merkez Garaj）发车。两站之间有公交车往来。
sourceIds: [yerini-ayir-transport, timeturk-bus-station, wikivoyage-gumusluk]
lastChecked: 2027-01-11
pictures: [service-bus-terminal]
defaultVisitMinutes: 20
