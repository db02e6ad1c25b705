category: beach
areaId: gundogan
lat: 37.1411
lon: 27.3564
coordinateSource: >-
  Google Places export ChIJx_dnBRxwvhQRABJXgm2l0ec, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Küçükbük Beach
  de: Küçükbük-Strand
  tr: Küçükbük Sahili
  ru: Пляж Кючюкбюк
  zh-Hans: 屈曲克布克海滩
aliases: [Küçükbük Halk Plajı]
description:
  en: >-
    Küçükbük is a small bay beside Gündoğan with a municipal public beach. People come here to swim and to snorkel or dive in the turquoise water.
  de: >-
    Küçükbük ist eine kleine Bucht neben Gündoğan mit einem städtischen öffentlichen Strand. Man kommt zum Schwimmen und um im türkisfarbenen Wasser zu schnorcheln oder zu tauchen.
  tr: >-
    Küçükbük, Gündoğan’ın yanında, belediye halk plajı bulunan küçük bir koydur. Buraya turkuaz suda yüzmek, şnorkel ya da dalış yapmak için gelinir.
  ru: >-
    Кючюкбюк — небольшая бухта рядом с Гюндоганом, где есть муниципальный пляж. Сюда приезжают плавать и нырять с маской или аквалангом в бирюзовой воде.
  zh-Hans: >-
    屈曲克布克是京多安旁的一处小海湾，设有市政公共海滩。人们来这里是为了在碧绿的海水中游泳、浮潜或潜水。
sourceIds: [visitbodrum-gundogan, 45haber-public-beaches]
lastChecked: 2027-01-11
pictures: [kucukbuk-beach]
defaultVisitMinutes: 90
facilities:
  - type: shade
    verified: true
    sourceId: 45haber-public-beaches
  - type: accessibleEntry
    verified: true
    sourceId: turgutreisgundem-accessible-beaches
  - type: lifeguard
    verified: false
guidance:
  - kind: beach
    text:
      en: >-
        The municipality puts up umbrellas before each season, but stopped providing sunbeds on its beaches in 2019. An accessible section with a wooden walkway and a floating lounger is installed for the summer and taken down afterwards.
      de: >-
        Die Stadt stellt vor jeder Saison Sonnenschirme auf, bietet an ihren Stränden aber seit 2019 keine Liegen mehr an. Ein barrierefreier Bereich mit Holzsteg und Schwimmliege wird für den Sommer aufgebaut und danach wieder entfernt.
      tr: >-
        Belediye her sezon öncesinde şemsiye diker, ancak 2019’da plajlarına şezlong koymayı bırakmıştır. Ahşap yürüyüş yolu ve yüzer şezlongu olan engelsiz plaj yaz için kurulur, sonra sökülür.
      ru: >-
        Перед каждым сезоном муниципалитет ставит зонты, но шезлонги на своих пляжах с 2019 года не предоставляет. Доступную зону с деревянным настилом и плавучим шезлонгом монтируют на лето, а затем убирают.
      zh-Hans: >-
        市政府每季开始前会安装遮阳伞，但自2019年起不再在其海滩提供躺椅。配有木步道和漂浮躺椅的无障碍区只在夏季搭设，过后即拆除。
    sourceIds: [45haber-public-beaches, yeniasir-beach-sunbeds, turgutreisgundem-accessible-beaches]
