name:
  en: Göltürkbükü
  de: Göltürkbükü
  tr: Göltürkbükü
  ru: Гёльтюркбюкю
  zh-Hans: 格尔图尔克布库
lat: 37.1275
lon: 27.3768
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt
guidance:
  - kind: transport
    text:
      en: >-
        Minibuses run about hourly from Bodrum, some 20 km away by the Torba road. In Türkbükü they stop by the taxi rank, a short walk from the middle of the shore. The seafront road is closed to cars in summer.
      de: >-
        Minibusse fahren etwa stündlich ab Bodrum, das über die Straße von Torba rund 20 km entfernt ist. In Türkbükü halten sie am Taxistand, wenige Schritte von der Mitte des Ufers. Die Uferstraße ist im Sommer für Autos gesperrt.
      tr: >-
        Torba yolu üzerinden yaklaşık 20 km uzaklıktaki Bodrum’dan aşağı yukarı saatte bir dolmuş kalkar. Türkbükü’nde, sahilin ortasına kısa bir yürüyüş mesafesindeki taksi durağının yanında dururlar. Sahil yolu yazın araç trafiğine kapalıdır.
      ru: >-
        Из Бодрума (около 20 км по дороге через Торбу) маршрутки ходят примерно раз в час. В Тюркбюкю они останавливаются у стоянки такси, недалеко от середины набережной. Летом прибрежная улица закрыта для машин.
      zh-Hans: >-
        从博德鲁姆经托尔巴方向的公路过来约20公里，小巴大约每小时一班。在图尔克布库，小巴停在出租车站旁，步行片刻即到海滨中段。夏季滨海路禁止汽车通行。
    sourceIds: [reisen-experten-turkbuku, bodrumsseiten-turkbuku, themagger-turkbuku, dieturkei-golturkbuku]
