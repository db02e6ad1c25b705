name:
  en: Göltürkbükü
  de: Göltürkbükü
  tr: Göltürkbükü
  ru: Гёльтюркбюкю
  zh-Hans: 格尔图尔克布库
lat: 37.1275
lon: 27.3768
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt
