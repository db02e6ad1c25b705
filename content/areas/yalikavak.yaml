name:
  en: Yalıkavak
  de: Yalıkavak
  tr: Yalıkavak
  ru: Ялыкавак
  zh-Hans: 亚勒卡瓦克
lat: 37.1056
lon: 27.2931
coordinateSource: >-
  Nominatim result, github.com/furkandogmus/emanetcim/blob/86887b3fc971c661f6a623b4b1a5b5a8838287d5/scripts/prelaunch-points.ts
