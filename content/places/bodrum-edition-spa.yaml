category: wellness
areaId: yalikavak
lat: 37.115
lon: 27.311
coordinateSource: >-
  Michelin Guide row "Kitchen By Osman Sezener", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv; anchor. Position of the on-site restaurant Kitchen By Osman Sezener.
coordinateLicense: unlicensed
name:
  en: The Spa at The Bodrum EDITION
  de: Spa im Hotel The Bodrum EDITION
  tr: The Bodrum EDITION Spa
  ru: Спа отеля The Bodrum EDITION
  zh-Hans: The Bodrum EDITION 水疗中心
description:
  en: >-
    A large hotel spa with a full Turkish hamam, on the terraces between The Bodrum EDITION’s rooms and its beach. The gym has a Pilates reformer.
  de: >-
    Ein großes Hotelspa mit vollständigem türkischem Hamam, auf den Terrassen zwischen den Zimmern und dem Strand des Hotels The Bodrum EDITION. Im Fitnessraum steht ein Pilates-Reformer.
  tr: >-
    The Bodrum EDITION’ın odaları ile plajı arasındaki teraslarda, tam donanımlı Türk hamamı olan büyük bir otel spası. Spor salonunda reformer pilates aleti de var.
  ru: >-
    Большое спа с полноценным турецким хамамом на террасах между номерами и пляжем отеля The Bodrum EDITION. В спортзале есть реформер для пилатеса.
  zh-Hans: >-
    一座带完整土耳其浴室的大型酒店水疗中心，位于 The Bodrum EDITION 客房与海滩之间的台地上。健身房配有普拉提核心床。
sourceIds: [inkl-edition, cool-hunting-edition]
lastChecked: 2027-01-11
pictures: [wellness-hamam]
defaultVisitMinutes: 120
phone: '+90 252 311 31 31'
website: https://www.editionhotels.com/bodrum/
