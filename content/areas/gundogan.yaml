name:
  en: Gündoğan
  de: Gündoğan
  tr: Gündoğan
  ru: Гюндоган
  zh-Hans: 京多安
lat: 37.1195
lon: 27.3451
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt (inland village centre; the beach is 1.3 km north)
guidance:
  - kind: transport
    text:
      en: >-
        The minibus from Bodrum takes 25–30 minutes for about 25 km. Drivers can come by either the Torba or the Yalıkavak road. In 2024 bus 2-37 also ran to Yalıkavak and Göltürkbükü, every 90 minutes until 19:00.
      de: >-
        Der Minibus ab Bodrum braucht für rund 25 km 25–30 Minuten. Mit dem Auto kommen Sie über die Straße von Torba oder von Yalıkavak. 2024 fuhr außerdem der Bus 2-37 bis 19 Uhr alle 90 Minuten nach Yalıkavak und Göltürkbükü.
      tr: >-
        Bodrum’dan dolmuş, yaklaşık 25 km’lik yolu 25–30 dakikada alır. Araçla Torba ya da Yalıkavak yolundan gelebilirsiniz. 2024’te 2-37 hattı da 19:00’a kadar 90 dakikada bir Yalıkavak ve Göltürkbükü’ne gidiyordu.
      ru: >-
        Маршрутка из Бодрума проходит около 25 км за 25–30 минут. На машине можно ехать через Торбу или через Ялыкавак. В 2024 году в Ялыкавак и Гёльтюркбюкю также ходил автобус 2-37, каждые 90 минут до 19:00.
      zh-Hans: >-
        从博德鲁姆乘小巴约25公里，需25至30分钟。自驾可走托尔巴或亚勒卡瓦克方向的公路。2024年还有2-37路公交开往亚勒卡瓦克和格尔图尔克布库，每90分钟一班，运营至19:00。
    sourceIds: [peninsula-guide-gundogan, peninsula-travel-guide-gundogan, wikivoyage-gumusluk]
