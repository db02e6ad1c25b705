category: restaurant
areaId: bitez
lat: 37.0402
lon: 27.3774
coordinateSource: >-
  Michelin Guide row "Beynel", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Beynel
  de: Beynel
  tr: Beynel
  ru: Beynel
  zh-Hans: Beynel
description:
  en: >-
    Tables stand in the open among mandarin and lemon trees, and the Anatolian meze and kebabs are made for sharing. Children are welcome, which makes this Bib Gourmand an easy choice for a family dinner in Bitez.
  de: >-
    Die Tische stehen im Freien zwischen Mandarinen- und Zitronenbäumen, die anatolischen Meze und Kebabs sind zum Teilen gedacht. Kinder sind willkommen, daher passt dieses Bib-Gourmand-Lokal gut für ein Familienessen in Bitez.
  tr: >-
    Masalar açık havada, mandalina ve limon ağaçlarının arasında; Anadolu mezeleri ve kebapları paylaşmak için hazırlanıyor. Çocukların da hoş karşılandığı bu Bib Gourmand restoranı, Bitez’de ailece akşam yemeği için rahat bir seçenek.
  ru: >-
    Столы стоят под открытым небом среди мандариновых и лимонных деревьев, а анатолийские мезе и кебабы удобно брать на всех. Детям здесь рады, так что этот ресторан с отметкой «Биб Гурман» подойдёт для семейного ужина в Битезе.
  zh-Hans: >-
    餐桌摆在露天的橘树和柠檬树间，安纳托利亚风味的前菜和烤肉适合分享。这家必比登餐厅欢迎儿童，适合全家在比泰兹共进晚餐。
sourceIds: [michelin-beynel]
lastChecked: 2027-01-11
pictures: [restaurant-garden]
defaultVisitMinutes: 90
phone: '+90 531 575 50 00'
priceText:
  en: >-
    Michelin price band 2 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 2 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 2.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 2 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第2档（共4档，第4档最高）。
