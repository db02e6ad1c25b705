name:
  en: Akyarlar
  de: Akyarlar
  tr: Akyarlar
  ru: Акьярлар
  zh-Hans: 阿克亚尔拉尔
lat: 36.9675
lon: 27.2908
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt
