category: wellness
areaId: golturkbuku
lat: 37.1284
lon: 27.4113
coordinateSource: >-
  Michelin Guide row "Hakkasan Bodrum", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv; anchor. Position of the on-site restaurant Hakkasan Bodrum.
coordinateLicense: unlicensed
name:
  en: The Spa at Mandarin Oriental
  de: Spa im Mandarin Oriental
  tr: Mandarin Oriental Spa
  ru: Спа отеля Mandarin Oriental
  zh-Hans: Mandarin Oriental 水疗中心
description:
  en: >-
    The resort’s spa covers 2,700 m², with a hamam, saunas, steam rooms and an indoor pool. Leave time after a massage for the tea lounge, a wooden hut set over water.
  de: >-
    Das Spa des Resorts umfasst 2.700 m² mit Hamam, Saunen, Dampfbädern und Innenpool. Planen Sie nach einer Massage Zeit für die Teelounge ein, ein Holzhaus über dem Wasser.
  tr: >-
    Otelin 2.700 m²’lik spasında hamam, saunalar, buhar odaları ve kapalı havuz bulunuyor. Masajdan sonra, suyun üzerindeki ahşap çay evine de zaman ayırın.
  ru: >-
    Спа курорта занимает 2700 м²: здесь есть хамам, сауны, парные и крытый бассейн. После массажа оставьте время на чайную в деревянном домике над водой.
  zh-Hans: >-
    度假酒店的水疗中心面积达2700平方米，设有土耳其浴室、桑拿房、蒸汽房和室内泳池。按摩后不妨留些时间，到建在水上的木屋茶室坐坐。
sourceIds: [loff-mandarin-oriental, fame-mandarin-oriental]
lastChecked: 2027-01-11
pictures: [wellness-indoor-pool]
defaultVisitMinutes: 150
phone: '+90 252 311 18 88'
website: https://www.mandarinoriental.com
