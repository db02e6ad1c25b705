name:
  en: Kadıkalesi
  de: Kadıkalesi
  tr: Kadıkalesi
  ru: Кадыкалеси
  zh-Hans: 卡德卡莱西
lat: 37.0281
lon: 27.2513
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt
guidance:
  - kind: transport
    text:
      en: >-
        Kadıkalesi is 4 km north of Turgutreis and 23 km from Bodrum. Bus 2-37 follows this coast between Turgutreis and Gümüşlük; in 2024 it ran every 90 minutes from 07:30 to 19:00. Ask the driver where to get off for the beach.
      de: >-
        Kadıkalesi liegt 4 km nördlich von Turgutreis und 23 km von Bodrum. Der Bus 2-37 folgt dieser Küste zwischen Turgutreis und Gümüşlük; 2024 fuhr er von 7:30 bis 19:00 Uhr alle 90 Minuten. Fragen Sie den Fahrer, wo Sie zum Strand aussteigen.
      tr: >-
        Kadıkalesi, Turgutreis’in 4 km kuzeyinde, Bodrum’a 23 km uzaklıktadır. 2-37 hattı Turgutreis ile Gümüşlük arasında bu kıyıyı izler; 2024’te 07:30–19:00 arasında 90 dakikada bir çalışıyordu. Plaj için nerede ineceğinizi şoföre sorun.
      ru: >-
        Кадыкалеси находится в 4 км к северу от Тургутрейса и в 23 км от Бодрума. Вдоль этого берега между Тургутрейсом и Гюмюшлюком идёт автобус 2-37; в 2024 году он ходил каждые 90 минут с 07:30 до 19:00. Спросите у водителя, где выйти к пляжу.
      zh-Hans: >-
        卡德卡莱西在图尔古特雷斯以北4公里，距博德鲁姆23公里。2-37路公交沿这段海岸往返于图尔古特雷斯与居米什吕克之间，2024年07:30至19:00每90分钟一班。去海滩在哪里下车，请询问司机。
    sourceIds: [gulet-kadikalesi, dieturkei-turgutreis, wikivoyage-gumusluk]
