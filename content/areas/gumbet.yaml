name:
  en: Gümbet
  de: Gümbet
  tr: Gümbet
  ru: Гюмбет
  zh-Hans: 古姆贝特
lat: 37.0332
lon: 27.405
coordinateSource: >-
  Nominatim result, github.com/furkandogmus/emanetcim/blob/86887b3fc971c661f6a623b4b1a5b5a8838287d5/scripts/prelaunch-points.ts
