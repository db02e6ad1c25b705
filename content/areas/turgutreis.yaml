name:
  en: Turgutreis
  de: Turgutreis
  tr: Turgutreis
  ru: Тургутрейс
  zh-Hans: 图尔古特雷斯
lat: 37.0069
lon: 27.2583
coordinateSource: >-
  de.wikipedia Turgutreis (37°00′25″N 27°15′30″E); within 200 m of the centre in Google Places export, github.com/samecityapp/yeriniayirV1/blob/ef3b228e9bc68d59a71ffdebdc9bfb154da0a37c/lib/gastronomy-v3/regions/mugla-bodrum-turgutreis.json
guidance:
  - kind: transport
    text:
      en: >-
        Minibuses cover the 20 km from Bodrum in about half an hour, and the town has its own bus terminal. In 2024 bus 2-37 continued along the coast to Gümüşlük, Yalıkavak and Göltürkbükü every 90 minutes from 07:30 to 19:00.
      de: >-
        Minibusse schaffen die 20 km ab Bodrum in etwa einer halben Stunde; der Ort hat einen eigenen Busbahnhof. 2024 fuhr der Bus 2-37 von 7:30 bis 19:00 Uhr alle 90 Minuten an der Küste entlang nach Gümüşlük, Yalıkavak und Göltürkbükü.
      tr: >-
        Dolmuşlar Bodrum’dan 20 km’lik yolu yaklaşık yarım saatte alır; beldenin kendi otogarı vardır. 2024’te 2-37 hattı, 07:30–19:00 arasında 90 dakikada bir sahil boyunca Gümüşlük, Yalıkavak ve Göltürkbükü’ne gidiyordu.
      ru: >-
        Маршрутки проходят 20 км от Бодрума примерно за полчаса; в городе есть своя автостанция. В 2024 году автобус 2-37 ходил отсюда вдоль побережья в Гюмюшлюк, Ялыкавак и Гёльтюркбюкю каждые 90 минут с 07:30 до 19:00.
      zh-Hans: >-
        从博德鲁姆乘小巴约半小时可走完20公里的路程，镇上有自己的汽车站。2024年，2-37路公交沿海岸开往居米什吕克、亚勒卡瓦克和格尔图尔克布库，07:30至19:00每90分钟一班。
    sourceIds: [hurriyet-de-turgutreis, enjoy-bodrum-boat, enjoy-bodrum-bus, wikivoyage-gumusluk]
