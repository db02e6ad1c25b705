name:
  en: Gümüşlük
  de: Gümüşlük
  tr: Gümüşlük
  ru: Гюмюшлюк
  zh-Hans: 居米什吕克
lat: 37.0532
lon: 27.2336
coordinateSource: >-
  pleiades.stoa.org/places/599811 (OSM location of Myndos, the village waterfront)
guidance:
  - kind: transport
    text:
      en: >-
        In 2024 bus 2-45 ran hourly from Bodrum between 07:00 and 22:00, and bus 2-37 every 90 minutes from Turgutreis and Yalıkavak until 19:00. Both stop a short walk inland from the harbour. Drivers leave the car in the car park at the village entrance and walk down.
      de: >-
        2024 fuhr der Bus 2-45 ab Bodrum stündlich von 7 bis 22 Uhr, der Bus 2-37 ab Turgutreis und Yalıkavak alle 90 Minuten bis 19 Uhr. Beide halten wenige Schritte landeinwärts vom Hafen. Das Auto lassen Sie auf dem Parkplatz am Dorfeingang und gehen zu Fuß hinunter.
      tr: >-
        2024’te 2-45 hattı Bodrum’dan 07:00–22:00 arasında saat başı, 2-37 hattı ise Turgutreis ve Yalıkavak’tan 19:00’a kadar 90 dakikada bir çalışıyordu. İkisi de limana kısa bir yürüyüş mesafesinde durur. Araçla gelenler köy girişindeki otoparka park edip sahile yürür.
      ru: >-
        В 2024 году автобус 2-45 ходил из Бодрума каждый час с 07:00 до 22:00, а автобус 2-37 — из Тургутрейса и Ялыкавака каждые 90 минут до 19:00. Оба останавливаются в нескольких минутах ходьбы от гавани. Машину оставляют на парковке у въезда в деревню и спускаются пешком.
      zh-Hans: >-
        2024年，2-45路公交07:00至22:00每小时从博德鲁姆发车一班；2-37路从图尔古特雷斯和亚勒卡瓦克方向开来，每90分钟一班，运营至19:00。两条线路的车站离港口都只有几步路。自驾者可把车停在村口停车场，再步行下去。
    sourceIds: [wikivoyage-gumusluk, berkintuncar-gumusluk, bodrumsseiten-gumusluk]
