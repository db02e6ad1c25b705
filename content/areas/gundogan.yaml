name:
  en: Gündoğan
  de: Gündoğan
  tr: Gündoğan
  ru: Гюндоган
  zh-Hans: 京多安
lat: 37.1195
lon: 27.3451
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt (inland village centre; the beach is 1.3 km north)
