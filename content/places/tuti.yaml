category: restaurant
areaId: bodrum-town
lat: 37.0417
lon: 27.441
coordinateSource: >-
  Michelin Guide row "Tuti", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Tuti
  de: Tuti
  tr: Tuti
  ru: Tuti
  zh-Hans: Tuti
description:
  en: >-
    From the top floor of The Marmara hotel you look over Bodrum’s rooftops and castle to the Greek islands. The menu is Mediterranean, with house-made pasta and a well-known baklava.
  de: >-
    Vom obersten Stock des Hotels The Marmara blicken Sie über Bodrums Dächer und die Burg bis zu den griechischen Inseln. Die Küche ist mediterran, mit hausgemachter Pasta und einer bekannten Baklava.
  tr: >-
    The Marmara otelinin en üst katından Bodrum’un çatılarını, kaleyi ve Yunan adalarını görürsünüz. Restoranın Akdeniz menüsünde ev yapımı makarna ve ünlü baklavası bulunur.
  ru: >-
    С верхнего этажа отеля The Marmara видны крыши Бодрума, замок и греческие острова. Меню средиземноморское, с домашней пастой и знаменитой пахлавой.
  zh-Hans: >-
    从 The Marmara 酒店顶层，可越过博德鲁姆的屋顶和城堡远眺希腊岛屿。餐厅供应地中海菜，有自制意面和颇有名气的果仁蜜饼。
sourceIds: [michelin-tuti]
lastChecked: 2027-01-11
pictures: [restaurant-fine-dining]
defaultVisitMinutes: 120
phone: '+90 531 724 94 24'
website: https://www.themarmarahotels.com/bodrum/restaurants/tuti-restaurant
priceText:
  en: >-
    Michelin price band 3 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 3 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 3.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 3 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第3档（共4档，第4档最高）。
