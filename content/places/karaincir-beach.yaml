category: beach
areaId: akyarlar
lat: 36.9709
lon: 27.2997
coordinateSource: >-
  Google Places export ChIJVVK9K_YMvhQRuLKlILDC-Uo, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Karaincir Beach
  de: Karaincir-Strand
  tr: Karaincir Halk Plajı
  ru: Пляж Караинджир
  zh-Hans: 卡拉因吉尔海滩
aliases: [Karaincir Bay, Karaincir Koyu]
description:
  en: >-
    Karaincir fills the bay between Aspat and Akyarlar, in country known for its fig orchards. It is a place for an unhurried beach day, with simple fish restaurants for lunch.
  de: >-
    Karaincir nimmt die Bucht zwischen Aspat und Akyarlar ein, in einer Gegend, die für ihre Feigengärten bekannt ist. Der Ort eignet sich für einen gemächlichen Strandtag, mit einfachen Fischlokalen für die Mittagspause.
  tr: >-
    Karaincir, incir bahçeleriyle bilinen bir yörede, Aspat ile Akyarlar arasındaki koyda yer alır. Telaşsız bir plaj günü için uygundur; öğle yemeği için sade balık lokantaları vardır.
  ru: >-
    Караинджир занимает бухту между Аспатом и Акьярларом, в местности, известной инжирными садами. Здесь хорошо провести неспешный день у моря и пообедать в простом рыбном ресторанчике.
  zh-Hans: >-
    卡拉因吉尔位于阿斯帕特与阿克亚尔拉尔之间的海湾，周边以无花果园闻名。这里适合悠闲地在海滩待上一天，午餐可去朴素的海鲜小馆。
sourceIds: [dieturkei-bodrum-surroundings, yatkiralama-aspat]
lastChecked: 2027-01-11
pictures: [karaincir-beach]
defaultVisitMinutes: 120
guidance:
  - kind: beach
    text:
      en: >-
        The beach is about 500 m of fine sand. The bay is protected from north-easterly winds, and the water is usually very calm.
      de: >-
        Der Strand besteht aus rund 500 m feinem Sand. Die Bucht ist vor Nordostwinden geschützt, das Wasser meist sehr ruhig.
      tr: >-
        Plaj yaklaşık 500 m uzunluğunda ve ince kumludur. Koy poyraza kapalıdır, deniz genellikle çok sakindir.
      ru: >-
        Пляж — около 500 м мелкого песка. Бухта закрыта от северо-восточных ветров, и море обычно очень спокойное.
      zh-Hans: >-
        海滩长约500米，沙质细腻。海湾不受东北风影响，海面通常十分平静。
    sourceIds: [dieturkei-bodrum-surroundings]
