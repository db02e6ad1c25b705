category: beach
areaId: akyarlar
lat: 36.9682
lon: 27.2935
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json (shoreline geometry). Shore east of the harbour; 260 m from the GeoNames village point.
coordinateLicense: open
name:
  en: Akyarlar Beach
  de: Strand von Akyarlar
  tr: Akyarlar Plajı
  ru: Пляж Акьярлар
  zh-Hans: 阿克亚尔拉尔海滩
description:
  en: >-
    A crescent of powdery sand lies beside the waterfront restaurants of Akyarlar, once a village of fishermen and sponge divers. Families come for the sand and expert windsurfers for the wind. This is the peninsula’s closest point to the Greek island of Kos, about 5 km across the water.
  de: >-
    Neben den Uferrestaurants von Akyarlar, einst ein Dorf der Fischer und Schwammtaucher, liegt eine Sichel aus pulverfeinem Sand. Familien kommen wegen des Sandes, geübte Windsurfer wegen des Windes. Nirgends ist die Halbinsel der griechischen Insel Kos näher: Rund 5 km Wasser liegen dazwischen.
  tr: >-
    Eskiden balıkçı ve süngerci köyü olan Akyarlar’da, sahil restoranlarının yanında pudra gibi kumlu, hilal biçiminde bir plaj uzanır. Aileler kumu, usta rüzgâr sörfçüleri rüzgârı için gelir. Burası yarımadanın, yaklaşık 5 km açıktaki Yunan adası Kos’a (İstanköy) en yakın noktasıdır.
  ru: >-
    Полумесяц мелкого, как пудра, песка лежит рядом с прибрежными ресторанами Акьярлара, бывшей деревни рыбаков и ловцов губок. Семьи приезжают ради песка, опытные виндсёрферы — ради ветра. Это ближайшая точка полуострова к греческому острову Кос: до него около 5 км.
  zh-Hans: >-
    阿克亚尔拉尔曾是渔民和采海绵人的村庄，海滨餐厅旁是一弯细如粉末的沙滩。家庭为沙滩而来，帆板高手为风而来。这里是半岛距希腊科斯岛最近的地方，隔海约5公里。
sourceIds: [peninsula-guide-akyarlar, vaybee-akyarlar]
lastChecked: 2027-01-11
pictures: [akyarlar-beach]
defaultVisitMinutes: 120
guidance:
  - kind: beach
    text:
      en: >-
        Strong winds come down from the hills and mostly blow out to sea, so take care with inflatables and leave windsurfing to the experienced. The beach can get crowded; there is more sand below the Hüseyin Burnu lighthouse.
      de: >-
        Von den Hügeln fallen starke Winde ein, die meist aufs Meer hinaus wehen. Seien Sie daher vorsichtig mit Luftmatratzen und überlassen Sie das Windsurfen Geübten. Der Strand kann voll werden; weiteren Sand finden Sie unterhalb des Leuchtturms Hüseyin Burnu.
      tr: >-
        Tepelerden inen sert rüzgârlar çoğunlukla karadan denize eser; şişme yatak ve botlarla dikkatli olun, rüzgâr sörfünü deneyimlilere bırakın. Plaj kalabalık olabilir; Hüseyin Burnu Feneri’nin altında da bir kumsal vardır.
      ru: >-
        Сильные ветры спускаются с холмов и чаще всего дуют в сторону моря, поэтому будьте осторожны с надувными матрасами, а виндсёрфинг оставьте опытным. На пляже бывает тесно; ещё один песчаный берег есть под маяком Хюсейн-Бурну.
      zh-Hans: >-
        强风从山上吹下，多半由陆地吹向海面，使用充气浮具时务必小心，帆板只适合有经验者。海滩有时很拥挤，侯赛因角灯塔下方还有一片沙滩。
    sourceIds: [peninsula-guide-akyarlar]
