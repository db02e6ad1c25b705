name:
  en: Turgutreis
  de: Turgutreis
  tr: Turgutreis
  ru: Тургутрейс
  zh-Hans: 图尔古特雷斯
lat: 37.0069
lon: 27.2583
coordinateSource: >-
  de.wikipedia Turgutreis (37°00′25″N 27°15′30″E); within 200 m of the centre in Google Places export, github.com/samecityapp/yeriniayirV1/blob/ef3b228e9bc68d59a71ffdebdc9bfb154da0a37c/lib/gastronomy-v3/regions/mugla-bodrum-turgutreis.json
