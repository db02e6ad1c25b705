name:
  en: Bitez
  de: Bitez
  tr: Bitez
  ru: Битез
  zh-Hans: 比泰兹
lat: 37.0327
lon: 27.3782
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt
