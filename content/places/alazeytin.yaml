category: ancientSite
areaId: yaliciftlik
lat: 37.028
lon: 27.5399
coordinateSource: >-
  pleiades.stoa.org/places/599934
coordinateLicense: open
name:
  en: Alazeytin Ruins
  de: Ruinen von Alazeytin
  tr: Alazeytin Kalıntıları
  ru: Руины крепости Алазейтин
  zh-Hans: 阿拉泽伊廷遗址
aliases: [Alazeytin Kalesi, Syangela]
description:
  en: >-
    A country walk east of Bodrum leads to this Lelegian hill fort, with walls of small, roughly dressed stones. It was long taken for ancient Syangela, which archaeologists now place on a neighbouring hill. The way is easy to miss, so bring a map.
  de: >-
    Eine Wanderung östlich von Bodrum führt zu dieser lelegischen Höhenfestung mit Mauern aus kleinen, grob behauenen Steinen. Lange hielt man sie für das antike Syangela, das Archäologen heute auf einem Nachbarberg vermuten. Der Weg ist leicht zu verfehlen; nehmen Sie eine Karte mit.
  tr: >-
    Bodrum’un doğusunda bir kır yürüyüşü, duvarları kabaca yontulmuş küçük taşlardan örülü bu Leleg kalesine çıkar. Uzun süre antik Syangela sanılmıştır; arkeologlar bugün o kenti yakındaki başka bir tepede arıyor. Yolu şaşırmak kolaydır, yanınıza harita alın.
  ru: >-
    Сельская тропа к востоку от Бодрума ведёт к лелегской крепости на холме со стенами из небольших, грубо отёсанных камней. Долгое время её принимали за древнюю Сиангелу, которую археологи теперь помещают на соседней горе. Сбиться с пути легко, поэтому возьмите карту.
  zh-Hans: >-
    在博德鲁姆以东的乡间徒步，可到达这座勒勒吉山顶堡垒，城墙由粗凿的小石块砌成。它长期被当作古城叙安格拉，而考古学家如今认为那座城在邻近的山上。路不好找，请带上地图。
sourceIds: [backtobodrum-alazeytin]
lastChecked: 2027-01-11
pictures: [alazeytin]
defaultVisitMinutes: 75
