category: restaurant
areaId: yalikavak
lat: 37.1061
lon: 27.2822
coordinateSource: >-
  Michelin Guide row "Zuma Bodrum", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Zuma Bodrum
  de: Zuma Bodrum
  tr: Zuma Bodrum
  ru: Zuma Bodrum
  zh-Hans: Zuma Bodrum
description:
  en: >-
    Sushi and the robata grill lead the menu at this Japanese restaurant in Yalıkavak Marina. The mood is closer to a club than a quiet dining room, with a cocktail bar and wide sea views. It opens only from May to October.
  de: >-
    Sushi und Robata-Grill bestimmen die Karte dieses japanischen Restaurants in der Marina Yalıkavak. Die Stimmung erinnert eher an einen Club als an einen ruhigen Speisesaal, mit Cocktailbar und weitem Meerblick. Geöffnet ist nur von Mai bis Oktober.
  tr: >-
    Yalıkavak Marina’daki bu Japon restoranında suşi ve robata ızgarası öne çıkıyor. Kokteyl barı ve geniş deniz manzarasıyla havası sakin bir salondan çok kulübü andırır. Yalnızca mayıstan ekime kadar açıktır.
  ru: >-
    Главное в меню этого японского ресторана в марине Ялыкавака — суши и гриль робата. Атмосфера скорее клубная, чем тихая, есть коктейльный бар и широкий вид на море. Работает только с мая по октябрь.
  zh-Hans: >-
    这家位于亚勒卡瓦克游艇码头的日本餐厅主打寿司和炉端烧。气氛更像夜店而非安静的餐厅，设有鸡尾酒吧，海景开阔。仅5月至10月营业。
sourceIds: [michelin-zuma-bodrum]
lastChecked: 2027-01-11
pictures: [restaurant-fine-dining]
defaultVisitMinutes: 120
phone: '+90 252 385 48 07'
website: https://zumarestaurant.com/locations/bodrum/
hoursText:
  en: >-
    May to October, as of January 2027.
  de: >-
    Mai bis Oktober, Stand Januar 2027.
  tr: >-
    Mayıstan ekime kadar (Ocak 2027 bilgisi).
  ru: >-
    С мая по октябрь, по данным на январь 2027 года.
  zh-Hans: >-
    5月至10月（2027年1月信息）。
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
