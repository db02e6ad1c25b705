category: restaurant
areaId: bodrum-town
lat: 37.0342
lon: 27.4352
coordinateSource: >-
  Michelin Guide row "Otantik Ocakbaşı", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Otantik Ocakbaşı
  de: Otantik Ocakbaşı
  tr: Otantik Ocakbaşı
  ru: Otantik Ocakbaşı
  zh-Hans: Otantik Ocakbaşı
description:
  en: >-
    Kebabs and dry-aged steaks come off a barbecue that you see as you walk in, with bread from the wood oven. The mixed grill is the dish to order at this unpretentious Bib Gourmand on Atatürk Caddesi. The terrace is in the lane behind.
  de: >-
    Kebabs und trocken gereifte Steaks kommen vom Grill gleich am Eingang, das Brot aus dem Holzofen. In diesem unprätentiösen Bib-Gourmand-Lokal an der Atatürk Caddesi bestellt man am besten den gemischten Grillteller. Die Terrasse liegt in der Gasse dahinter.
  tr: >-
    Kebaplar ve kuru dinlendirilmiş etler girişte göreceğiniz ocakta, ekmek ise odun fırınında pişiyor. Atatürk Caddesi’ndeki bu gösterişsiz Bib Gourmand mekânının imza yemeği karışık ızgaradır. Teras arka sokaktadır.
  ru: >-
    Кебабы и стейки сухой выдержки жарят на мангале прямо у входа, а хлеб пекут в дровяной печи. В этом скромном ресторане с отметкой «Биб Гурман» на улице Ататюрка стоит заказать мясное ассорти. Терраса находится в переулке позади.
  zh-Hans: >-
    一进门就能看到烤炉，烤肉串和干式熟成牛排在此烤制，面饼则出自柴火炉。这家朴实的必比登餐厅位于阿塔图尔克大街，招牌是什锦烤肉。露台在后面的小巷里。
sourceIds: [michelin-otantik-ocakbasi]
lastChecked: 2027-01-11
pictures: [restaurant-grill]
defaultVisitMinutes: 75
phone: '+90 252 313 00 58'
website: https://otantikocakbasi.com/
priceText:
  en: >-
    Michelin price band 1 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 1 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 1.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 1 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第1档（共4档，第4档最高）。
