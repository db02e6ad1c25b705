name:
  en: Gümbet
  de: Gümbet
  tr: Gümbet
  ru: Гюмбет
  zh-Hans: 古姆贝特
lat: 37.0332
lon: 27.405
coordinateSource: >-
  Nominatim result, github.com/furkandogmus/emanetcim/blob/86887b3fc971c661f6a623b4b1a5b5a8838287d5/scripts/prelaunch-points.ts
guidance:
  - kind: transport
    text:
      en: >-
        Gümbet is about 3 km from the centre of Bodrum, or five minutes by minibus (dolmuş). In summer the minibuses run late into the night.
      de: >-
        Gümbet liegt rund 3 km vom Zentrum Bodrums entfernt, fünf Minuten mit dem Minibus (Dolmuş). Im Sommer fahren die Minibusse bis spät in die Nacht.
      tr: >-
        Gümbet, Bodrum merkezine yaklaşık 3 km, dolmuşla beş dakika uzaklıktadır. Yazın dolmuşlar gece geç saatlere kadar çalışır.
      ru: >-
        От центра Бодрума до Гюмбета около 3 км, или пять минут на маршрутке (долмуше). Летом маршрутки ходят до поздней ночи.
      zh-Hans: >-
        古姆贝特距博德鲁姆市中心约3公里，乘小巴（dolmuş）五分钟。夏季小巴运营至深夜。
    sourceIds: [dieturkei-bodrum-surroundings, alaturka-gumbet, tuseta-peninsula]
