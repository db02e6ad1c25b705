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
    This spa belongs to a 96-room hotel in Yokuşbaşı, on the hill above Bodrum town. Ask ahead whether it takes outside guests.
  de: >-
    Das Spa gehört zu einem Hotel mit 96 Zimmern in Yokuşbaşı, am Hang über Bodrum. Fragen Sie vorab, ob es auch Gästen von außerhalb offensteht.
  tr: >-
    Bodrum merkezin üstündeki Yokuşbaşı’nda, 96 odalı bir otelin spası. Dışarıdan misafir kabul edip etmediğini önceden sorun.
  ru: >-
    Спа при отеле на 96 номеров в квартале Йокушбаши, на холме над Бодрумом. Заранее уточните, принимают ли здесь гостей не из отеля.
  zh-Hans: >-
    这家水疗中心属于一家有96间客房的酒店，位于博德鲁姆城区上方山坡的 Yokuşbaşı 街区。是否接待非住店客人，请事先询问。
sourceIds: [bodrum-otel-register, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [wellness-massage]
defaultVisitMinutes: 90
