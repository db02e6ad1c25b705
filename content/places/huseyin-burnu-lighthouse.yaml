category: viewpoint
areaId: akyarlar
lat: 36.9649
lon: 27.264
coordinateSource: >-
  pleiades.stoa.org/places/599941. OSM node 482851469 for the cape, which Pleiades calls Fener Burnu.
coordinateLicense: open
name:
  en: Hüseyin Burnu Lighthouse
  de: Leuchtturm Hüseyin Burnu
  tr: Hüseyin Burnu Feneri
  ru: Маяк Хюсейн-Бурну
  zh-Hans: 侯赛因角灯塔
aliases: [Fener Burnu, Akyarlar Feneri]
description:
  en: >-
    A lighthouse of 1931 marks the south-west corner of the peninsula, between Akyarlar and Turgutreis. The sandy beach below it draws windsurfers and kitesurfers, which makes this a good pause on the coast road.
  de: >-
    Ein Leuchtturm von 1931 markiert die Südwestecke der Halbinsel zwischen Akyarlar und Turgutreis. Der Sandstrand darunter zieht Wind- und Kitesurfer an und lohnt einen Halt an der Küstenstraße.
  tr: >-
    1931 tarihli fener, yarımadanın Akyarlar ile Turgutreis arasındaki güneybatı ucunu işaretler. Altındaki kumsal rüzgâr ve uçurtma sörfçülerini çeker; sahil yolunda mola vermek için iyi bir yerdir.
  ru: >-
    Маяк 1931 года отмечает юго-западную оконечность полуострова между Акьярларом и Тургутрейсом. Песчаный пляж под ним облюбовали виндсёрферы и кайтсёрферы, так что здесь приятно остановиться по пути вдоль моря.
  zh-Hans: >-
    这座建于1931年的灯塔立在半岛西南角，位于阿克亚尔拉尔和图尔古特雷斯之间。塔下的沙滩吸引着帆板和风筝冲浪爱好者，沿海岸公路行驶时值得稍作停留。
sourceIds: [hurriyet-de-turgutreis, peninsula-guide-akyarlar]
lastChecked: 2027-01-11
pictures: [huseyin-burnu-lighthouse]
defaultVisitMinutes: 25
