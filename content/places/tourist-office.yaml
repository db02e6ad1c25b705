category: service
areaId: bodrum-town
lat: 37.0322
lon: 27.4283
coordinateSource: >-
  Google Places export ChIJY6eHGgBtvhQR1izXZIIzH14, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json; anchor. Position of the castle entrance; one 2008 source puts the office nearby. Estimated error 150 m.
coordinateLicense: unlicensed
name:
  en: Bodrum Tourist Office
  de: Touristeninformation Bodrum
  tr: Bodrum Turizm Danışma Bürosu
  ru: Туристический информационный центр Бодрума
  zh-Hans: 博德鲁姆游客咨询处
description:
  en: >-
    The information office is on Barış Meydanı, the square between the castle and the lanes of the old town. The map marks the castle entrance nearby rather than its door.
  de: >-
    Die Touristeninformation liegt am Barış Meydanı, dem Platz zwischen der Burg und den Gassen der Altstadt. Die Karte markiert den nahen Burgeingang, nicht das Büro selbst.
  tr: >-
    Danışma bürosu, kale ile eski çarşının sokakları arasındaki Barış Meydanı’ndadır. Haritada büronun kapısı değil, yakındaki kale girişi işaretlidir.
  ru: >-
    Информационный центр находится на площади Барыш, между замком и улочками старого города. На карте отмечен не он сам, а вход в замок неподалёку.
  zh-Hans: >-
    游客咨询处位于城堡与老城街巷之间的 Barış 广场。地图上标出的是附近的城堡入口，而非咨询处门口。
sourceIds: [greek-islands-booking-bodrum, multigato-bodrum]
lastChecked: 2027-01-11
pictures: [service-town-office]
defaultVisitMinutes: 15
