category: restaurant
areaId: golturkbuku
lat: 37.12
lon: 27.3878
coordinateSource: >-
  Michelin Guide row "Orkide Balık", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Orkide Balık
  de: Orkide Balık
  tr: Orkide Balık
  ru: Orkide Balık
  zh-Hans: Orkide Balık
description:
  en: >-
    Tall trees shade this fish restaurant right beside the beach in Göltürkbükü. Start with stuffed mussels, cured seafood or meze from the chilled counter, and leave room for the cold baklava.
  de: >-
    Hohe Bäume beschatten dieses Fischrestaurant direkt am Strand von Göltürkbükü. Beginnen Sie mit gefüllten Muscheln, Aufschnitt aus Meeresfrüchten oder Meze aus der Kühltheke und lassen Sie Platz für die kalte Baklava.
  tr: >-
    Göltürkbükü’nde plajın hemen yanındaki bu balık restoranını yüksek ağaçlar gölgeliyor. Midye dolma, deniz şarküterisi ya da dolaptan mezelerle başlayın, soğuk baklavaya da yer bırakın.
  ru: >-
    Этот рыбный ресторан стоит в тени высоких деревьев у самого пляжа в Гёльтюркбюкю. Начните с фаршированных мидий, морской нарезки или мезе с витрины и оставьте место для холодной пахлавы.
  zh-Hans: >-
    这家鱼餐厅紧邻格尔图尔克布库的海滩，有高大的树木遮阴。可先点酿贻贝、腌制海鲜或冷柜里的前菜，再留点胃口给冷果仁蜜饼。
sourceIds: [michelin-orkide-balik]
lastChecked: 2027-01-11
pictures: [restaurant-seafront]
defaultVisitMinutes: 90
phone: '+90 532 785 08 48'
website: https://orkideotel.com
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
