category: viewpoint
areaId: gumusluk
lat: 37.0674
lon: 27.2673
coordinateSource: >-
  Google Places export ChIJe3QlCXh0vhQRMu6FzTQpSa4, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Karakaya Village
  de: Bergdorf Karakaya
  tr: Karakaya Köyü
  ru: Деревня Каракая
  zh-Hans: 卡拉卡亚村
aliases: [Eski Karakaya]
description:
  en: >-
    Built high above Gümüşlük to be safe from pirates, Karakaya was later abandoned and has since been restored house by house. People live in the stone cottages again, and the rough paths between them look out over the sea and its islands. Wear good shoes, and come in the morning for photographs or in the evening for the sunset.
  de: >-
    Karakaya wurde zum Schutz vor Piraten hoch über Gümüşlük angelegt, später verlassen und seither Haus für Haus restauriert. Die Steinhäuser sind wieder bewohnt, und von den holprigen Wegen dazwischen blickt man auf das Meer und seine Inseln. Tragen Sie gutes Schuhwerk und kommen Sie morgens zum Fotografieren oder abends zum Sonnenuntergang.
  tr: >-
    Korsanlardan korunmak için Gümüşlük’ün yükseklerine kurulan Karakaya sonradan terk edildi, ardından ev ev onarıldı. Taş evlerde yeniden yaşanıyor; aralarındaki engebeli patikalar denize ve adalara bakar. Sağlam ayakkabı giyin; fotoğraf için sabah, gün batımı için akşam gelin.
  ru: >-
    Каракаю построили высоко над Гюмюшлюком для защиты от пиратов, потом забросили, а теперь восстановили дом за домом. В каменных домах снова живут, а с неровных троп между ними видны море и острова. Наденьте удобную обувь и приходите утром ради фотографий или вечером ради заката.
  zh-Hans: >-
    为躲避海盗，卡拉卡亚建在居米什吕克上方的高处，后来一度荒废，如今已逐栋修复。石屋里又有了住户，从屋间崎岖的小径可以眺望大海和群岛。请穿好走的鞋；拍照宜在早晨，看日落则傍晚再来。
sourceIds: [guemuesluek-karakaya, peninsula-travel-guide-karakaya]
lastChecked: 2027-01-11
pictures: [karakaya-village]
defaultVisitMinutes: 45
guidance:
  - kind: transport
    text:
      en: >-
        Leaving Gümüşlük towards Dereköy and Bodrum, turn left at the roundabout. A narrow road climbs to the lower edge of the village, where you continue on foot.
      de: >-
        Biegen Sie am Ortsausgang von Gümüşlük Richtung Dereköy und Bodrum am Kreisverkehr links ab. Eine schmale Straße führt zum unteren Dorfrand; von dort geht es zu Fuß weiter.
      tr: >-
        Gümüşlük’ten Dereköy ve Bodrum yönüne çıkarken döner kavşaktan sola sapın. Dar bir yol köyün alt ucuna kadar çıkar; sonrası yürüyerek.
      ru: >-
        На выезде из Гюмюшлюка в сторону Дерекёя и Бодрума поверните на круге налево. Узкая дорога поднимается к нижнему краю деревни, дальше — пешком.
      zh-Hans: >-
        从居米什吕克往代雷柯伊、博德鲁姆方向行驶，在环岛处左转。一条窄路通到村子下缘，之后需步行。
    sourceIds: [guemuesluek-karakaya]
