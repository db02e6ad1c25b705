category: ancientSite
areaId: bodrum-town
lat: 37.0404
lon: 27.4268
coordinateSource: >-
  Google Places export ChIJ3X7RgdNtvhQR3b-hCXmqRFo, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json. Single pin; visitor access not verified.
coordinateLicense: unlicensed
name:
  en: Temple of Mars
  de: Marstempel
  tr: Mars Tapınağı
  ru: Храм Марса
  zh-Hans: 玛尔斯神庙遗址
aliases: [Temple of Ares]
description:
  en: >-
    Vitruvius describes a temple of Mars with a colossal statue, standing above the Mausoleum. In the 1850s Charles Newton traced it to this walled terrace, where he found pieces of a marble Ionic building. The temple itself is gone and public access is unconfirmed, so this is a detour for enthusiasts.
  de: >-
    Vitruv beschreibt oberhalb des Mausoleums einen Marstempel mit einer Kolossalstatue. In den 1850er-Jahren verortete Charles Newton ihn auf dieser ummauerten Terrasse, wo er Teile eines ionischen Marmorbaus fand. Der Tempel selbst ist verschwunden und ein öffentlicher Zugang nicht bestätigt; der Abstecher ist also etwas für Kenner.
  tr: >-
    Vitruvius, Mozole’nin yukarısında dev bir heykeli olan bir Mars tapınağından söz eder. Charles Newton 1850’lerde, İon düzeninde mermer bir yapının parçalarını bulduğu bu duvarlı terası tapınağın yeri olarak belirledi. Tapınak bugün ayakta değildir, ziyarete açık olup olmadığı da doğrulanmamıştır; yalnızca meraklısına göredir.
  ru: >-
    Витрувий описывает храм Марса с колоссальной статуей, стоявший выше Мавзолея. В 1850-х годах Чарльз Ньютон связал его с этой обнесённой стеной террасой, где нашёл фрагменты мраморного ионического здания. Сам храм не сохранился, а доступ для посетителей не подтверждён, так что это место для увлечённых.
  zh-Hans: >-
    维特鲁威记载，摩索拉斯陵墓上方有一座供奉巨像的玛尔斯神庙。19世纪50年代，查尔斯·牛顿在这处有围墙的台地上发现了爱奥尼亚式大理石建筑的残件，认定神庙就在此处。神庙本身已不存，是否对公众开放也未经确认，只适合考古爱好者顺道探访。
sourceIds: [lexundria-vitruvius, heidelberg-newton-temple-of-mars]
lastChecked: 2027-01-11
pictures: [temple-of-mars]
defaultVisitMinutes: 15
