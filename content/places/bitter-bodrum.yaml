category: nightlife
areaId: turgutreis
lat: 37.0082
lon: 27.2574
coordinateSource: >-
  Google Places export, github.com/samecityapp/yeriniayirV1/blob/ef3b228e9bc68d59a71ffdebdc9bfb154da0a37c/lib/gastronomy-v3/regions/mugla-bodrum-turgutreis.json
coordinateLicense: unlicensed
name:
  en: Bitter Bodrum
  de: Bitter Bodrum
  tr: Bitter Bodrum
  ru: Bitter Bodrum
  zh-Hans: Bitter Bodrum
description:
  en: >-
    An independent cocktail bar in Turgutreis, hung with work by local artists, where daytime coffee gives way to house DJs. Its signature drink, Eşref Saati, mixes rakı with basil and melon. Eat first, as there are only snacks.
  de: >-
    Eine unabhängige Cocktailbar in Turgutreis mit Werken örtlicher Künstler, in der auf den Kaffee am Tag abends House-DJs folgen. Der Hausdrink Eşref Saati verbindet Rakı mit Basilikum und Melone. Essen Sie vorher, es gibt nur Snacks.
  tr: >-
    Turgutreis’te, yerel sanatçıların eserleriyle bezeli, gündüz kahvesinin akşam yerini house çalan DJ’lere bıraktığı bağımsız bir kokteyl barı. İmza içkisi Eşref Saati’nde rakı, reyhan ve kavun var. Yalnızca atıştırmalık bulunduğundan yemeğinizi önceden yiyin.
  ru: >-
    Независимый коктейльный бар в Тургутрейсе с работами местных художников: днём здесь пьют кофе, а вечером диджеи играют хаус. Фирменный коктейль Eşref Saati — это ракы с базиликом и дыней. Поужинайте заранее: из еды только закуски.
  zh-Hans: >-
    图尔古特雷斯的一家独立鸡尾酒吧，陈列着本地艺术家的作品，白天供应咖啡，晚上有 DJ 播放浩室音乐。招牌酒 Eşref Saati 以拉克酒配罗勒和甜瓜调成。这里只有小吃，请先用餐。
sourceIds: [yerini-ayir-turgutreis]
lastChecked: 2027-01-11
pictures: [nightlife-cocktails]
defaultVisitMinutes: 90
