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
aliases: [Otogar]
description:
  en: >-
    Long-distance coaches use this terminal at the Torba junction, outside Bodrum town. Most peninsula minibuses leave from the old station in the centre (Merkez Garaj) instead. Older guides confuse the two, so check which one your ticket names.
  de: >-
    Fernbusse nutzen dieses Terminal an der Kreuzung Torba außerhalb von Bodrum. Die meisten Minibusse der Halbinsel fahren dagegen am alten Busbahnhof im Zentrum (Merkez Garaj) ab. Ältere Reiseführer unterscheiden die beiden nicht; prüfen Sie, welcher auf Ihrem Ticket steht.
  tr: >-
    Şehirlerarası otobüsler, Bodrum merkezin dışında, Torba kavşağındaki bu terminali kullanır. Yarımada dolmuşlarının çoğu ise merkezdeki eski garajdan (Merkez Garaj) kalkar. Eski rehberler ikisini ayırmadığı için biletinizde hangisinin yazdığına bakın.
  ru: >-
    Междугородние автобусы приходят на этот вокзал у развязки Торба, за пределами Бодрума. Большинство долмушей по полуострову отправляется со старой станции в центре (Merkez Garaj). Старые путеводители их не различают, поэтому проверьте, какая указана в билете.
  zh-Hans: >-
    长途巴士使用这座位于博德鲁姆城外托尔巴路口的车站。半岛上的小巴则大多从市中心的老车站（Merkez Garaj）发车。较早的指南不区分这两处，请核对车票上写的是哪一个。
sourceIds: [yerini-ayir-transport, timeturk-bus-station]
lastChecked: 2027-01-11
pictures: [service-bus-terminal]
defaultVisitMinutes: 20
