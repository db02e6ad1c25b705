category: restaurant
areaId: guvercinlik
lat: 37.1362
lon: 27.5813
coordinateSource: >-
  Michelin Guide row "Mandalya", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Mandalya
  de: Mandalya
  tr: Mandalya
  ru: Mandalya
  zh-Hans: Mandalya
description:
  en: >-
    A rustic stone house with a terrace on the water in the fishing village of Güvercinlik. The fish is cooked plainly and the meze, marinated sea bass among them, are made in house. Its value for money has earned it a Bib Gourmand.
  de: >-
    Ein rustikales Steinhaus mit Terrasse am Wasser im Fischerdorf Güvercinlik. Der Fisch wird schlicht zubereitet, die Meze, darunter marinierter Wolfsbarsch, sind hausgemacht. Für das gute Preis-Leistungs-Verhältnis gab es einen Bib Gourmand.
  tr: >-
    Balıkçı köyü Güvercinlik’te, deniz kıyısında terası olan rustik bir taş ev. Balık sade pişiriliyor; levrek marin dâhil mezeler mutfakta hazırlanıyor. Uygun fiyatlı iyi yemeğiyle Bib Gourmand almıştır.
  ru: >-
    Простой каменный дом с террасой у воды в рыбацком посёлке Гюверджинлик. Рыбу готовят без затей, а мезе, в том числе маринованного сибаса, делают сами. За соотношение цены и качества ресторан получил «Биб Гурман».
  zh-Hans: >-
    渔村居韦尔金利克的一座质朴石屋，露台临水。鱼的做法简单，腌海鲈鱼等前菜均为自制。餐厅因物有所值获得必比登推介。
sourceIds: [michelin-mandalya]
lastChecked: 2027-01-11
pictures: [restaurant-seafront]
defaultVisitMinutes: 90
phone: '+90 252 374 52 52'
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
