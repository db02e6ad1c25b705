category: marina
areaId: akyarlar
lat: 36.9671
lon: 27.2914
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json (shoreline geometry). Mole in the OSM coastline, 70 m from the GeoNames village point.
coordinateLicense: open
name:
  en: Akyarlar Fishing Harbour
  de: Fischerhafen Akyarlar
  tr: Akyarlar Balıkçı Barınağı
  ru: Рыбацкая гавань Акьярлара
  zh-Hans: 阿克亚尔拉尔渔港
aliases: [Kefaluka]
description:
  en: >-
    This small shelter recalls the days when Akyarlar lived on fishing and sponge diving. The waterfront restaurants stand between it and the crescent beach, and Kos is only 5 km away across the water.
  de: >-
    Der kleine Schutzhafen erinnert an die Zeit, als Akyarlar von Fischfang und Schwammtauchen lebte. Zwischen ihm und dem sichelförmigen Strand liegen die Uferrestaurants, und bis Kos sind es übers Wasser nur 5 km.
  tr: >-
    Bu küçük barınak, Akyarlar’ın balıkçılık ve süngercilikle geçindiği günleri hatırlatır. Barınakla hilal biçimli plaj arasında sahil lokantaları sıralanır; karşıdaki Kos yalnızca 5 km uzaktadır.
  ru: >-
    Маленькая гавань напоминает о временах, когда Акьярлар жил рыбной ловлей и добычей губок. Между ней и пляжем-полумесяцем стоят прибрежные рестораны, а до Коса отсюда всего 5 км по морю.
  zh-Hans: >-
    这处小小的避风港让人想起阿克亚尔拉尔靠捕鱼和潜水采海绵为生的年代。港口与月牙形海滩之间是一排海滨餐馆，对岸的科斯岛仅5公里之遥。
sourceIds: [peninsula-guide-akyarlar]
lastChecked: 2027-01-11
pictures: [akyarlar-harbour]
defaultVisitMinutes: 20
guidance:
  - kind: transport
    text:
      en: >-
        Akyarlar is 22 km by road from the centre of Bodrum.
      de: >-
        Akyarlar liegt 22 Straßenkilometer vom Zentrum Bodrums entfernt.
      tr: >-
        Akyarlar, Bodrum merkezine karayoluyla 22 km uzaklıktadır.
      ru: >-
        От центра Бодрума до Акьярлара 22 км по дороге.
      zh-Hans: >-
        阿克亚尔拉尔距博德鲁姆市中心22公里车程。
    sourceIds: [peninsula-guide-akyarlar]
