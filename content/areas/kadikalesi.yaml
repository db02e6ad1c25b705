name:
  en: Kadıkalesi
  de: Kadıkalesi
  tr: Kadıkalesi
  ru: Кадыкалеси
  zh-Hans: 卡德卡莱西
lat: 37.0281
lon: 27.2513
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt
