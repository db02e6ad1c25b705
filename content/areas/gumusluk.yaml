name:
  en: Gümüşlük
  de: Gümüşlük
  tr: Gümüşlük
  ru: Гюмюшлюк
  zh-Hans: 居米什吕克
lat: 37.0532
lon: 27.2336
coordinateSource: >-
  pleiades.stoa.org/places/599811 (OSM location of Myndos, the village waterfront)
