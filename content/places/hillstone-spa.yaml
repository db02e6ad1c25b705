category: wellness
areaId: bodrum-town
lat: 37.0494
lon: 27.4421
coordinateSource: >-
  Google Places export ChIJqTzbx0FsvhQR0zXtD-eoM7w, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json; anchor. Position of the hotel; the spa is known only from the hotel name.
coordinateLicense: unlicensed
name:
  en: Hillstone Hotel Spa
  de: Hillstone Hotel Spa
  tr: Hillstone Otel Spa
  ru: Hillstone Hotel Spa
  zh-Hans: Hillstone Hotel Spa
description:
  en: >-
    The spa of a hotel in the hills above Bodrum town, which also has an infinity pool with a wide view.
  de: >-
    Das Spa eines Hotels in den Hügeln über Bodrum, das auch einen Infinitypool mit weitem Ausblick hat.
  tr: >-
    Bodrum merkezin üstündeki tepelerde, geniş manzaralı bir sonsuzluk havuzu da bulunan otelin spası.
  ru: >-
    Спа при отеле на холмах над Бодрумом, где есть и панорамный бассейн с широким видом.
  zh-Hans: >-
    博德鲁姆城区上方山丘上一家酒店的水疗中心，酒店还有视野开阔的无边泳池。
sourceIds: [sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [wellness-massage]
defaultVisitMinutes: 90
