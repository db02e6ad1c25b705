category: marina
areaId: bitez
lat: 37.0224
lon: 27.3827
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json (shoreline geometry). Unnamed OSM piers 510779358/9 on the east side of the bay.
coordinateLicense: open
name:
  en: Bitez Marina
  de: Marina Bitez
  tr: Bitez Marina
  ru: Марина Битеза
  zh-Hans: 比泰兹游艇码头
aliases: [Bitez Limanı]
description:
  en: >-
    The moorings on the east side of Bitez bay matter most to walkers: the footpath to Adaboğazı and Aquarium Bay starts at their far end. It runs parallel to the sea for about an hour, passing six coves on the way.
  de: >-
    Die Liegeplätze an der Ostseite der Bucht von Bitez sind vor allem für Wanderer interessant: An ihrem hinteren Ende beginnt der Pfad nach Adaboğazı und zur Aquarium-Bucht. Er verläuft etwa eine Stunde parallel zum Meer und passiert sechs kleine Buchten.
  tr: >-
    Bitez koyunun doğu yakasındaki marina en çok yürüyüşçüleri ilgilendirir: Adaboğazı ve Akvaryum Koyu patikası marinanın sonunda başlar. Denize paralel giden yol yaklaşık bir saat sürer ve altı koyun yanından geçer.
  ru: >-
    Причалы на восточной стороне залива Битез интересны прежде всего любителям прогулок: в их дальнем конце начинается тропа к Адабоазы и бухте Аквариум. Она около часа идёт вдоль моря мимо шести небольших бухт.
  zh-Hans: >-
    这处位于比泰兹湾东侧的码头最受徒步者关注：通往阿达博阿兹海峡和水族馆湾的小路就从码头尽头开始。小路与海岸平行，全程约一小时，沿途经过六个小海湾。
sourceIds: [hurriyet-adabogazi]
lastChecked: 2027-01-11
pictures: [bitez-marina]
defaultVisitMinutes: 15
