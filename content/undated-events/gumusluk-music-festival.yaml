title:
  en: Gümüşlük Music Festival
  de: Musikfestival Gümüşlük
  tr: Gümüşlük Müzik Festivali
  ru: Музыкальный фестиваль в Гюмюшлюке
  zh-Hans: 居米什吕克音乐节
description:
  en: >-
    Classical, jazz and world music in the open air, spread over the summer. In 2025 it ran from 16 July to 9 September.
  de: >-
    Klassik, Jazz und Weltmusik unter freiem Himmel, über den Sommer verteilt. 2025 dauerte es vom 16. Juli bis zum 9. September.
  tr: >-
    Yaza yayılan açık hava klasik müzik, caz ve dünya müziği konserleri. 2025’te 16 Temmuz–9 Eylül arasında yapıldı.
  ru: >-
    Классика, джаз и этническая музыка под открытым небом на протяжении лета. В 2025 году фестиваль шёл с 16 июля по 9 сентября.
  zh-Hans: >-
    整个夏季陆续举办的露天古典、爵士和世界音乐演出。2025年从7月16日持续到9月9日。
venue:
  en: Gümüşlük beach and ancient quarry
  de: Strand und antiker Steinbruch von Gümüşlük
  tr: Gümüşlük sahili ve antik taş ocağı
  ru: Пляж и античная каменоломня Гюмюшлюка
  zh-Hans: 居米什吕克海滩和古采石场
usualMonths: [7, 8, 9]
sourceIds: [haberport-autumn, dailysabah-august-festivals]
