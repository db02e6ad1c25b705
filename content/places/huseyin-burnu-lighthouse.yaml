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
    Built by the French in 1931, this lighthouse marks the south-west corner of the peninsula between Akyarlar and Turgutreis. The sand below it is known as Kum Hamamı, the Sand Bath. Windsurfers and kitesurfers use the beach nearby, which makes this a good pause on the coast road.
  de: >-
    Der 1931 von Franzosen erbaute Leuchtturm markiert die Südwestecke der Halbinsel zwischen Akyarlar und Turgutreis. Der Sand darunter heißt Kum Hamamı, das Sandbad. Am Strand nebenan sind Wind- und Kitesurfer unterwegs, was einen Halt an der Küstenstraße lohnt.
  tr: >-
    Fransızların 1931’de yaptığı fener, yarımadanın Akyarlar ile Turgutreis arasındaki güneybatı ucunu işaretler. Altındaki kumsal Kum Hamamı adıyla bilinir. Yakındaki plaj rüzgâr ve uçurtma sörfçülerinin uğrağıdır; sahil yolunda mola vermek için iyi bir yerdir.
  ru: >-
    Маяк, построенный французами в 1931 году, отмечает юго-западную оконечность полуострова между Акьярларом и Тургутрейсом. Пляж под ним называют Кум-Хамамы, «песчаная баня». Рядом катаются виндсёрферы и кайтсёрферы, так что здесь приятно остановиться по пути вдоль моря.
  zh-Hans: >-
    这座灯塔由法国人建于1931年，立在半岛西南角，位于阿克亚尔拉尔和图尔古特雷斯之间。塔下的沙滩名为 Kum Hamamı，意为“沙浴”。附近海滩常有人玩帆板和风筝冲浪，沿海岸公路行驶时值得稍作停留。
sourceIds: [peninsula-guide-akyarlar, hurriyet-de-turgutreis]
lastChecked: 2027-01-11
pictures: [huseyin-burnu-lighthouse]
defaultVisitMinutes: 25
