category: ancientSite
areaId: akyarlar
lat: 36.9823
lon: 27.3119
coordinateSource: >-
  pleiades.stoa.org/places/599531. Digitised from a 1:500,000 map; plausible for the hill above the bay.
coordinateLicense: open
name:
  en: Aspat Castle
  de: Burg Aspat
  tr: Aspat Kalesi
  ru: Крепость Аспат
  zh-Hans: 阿斯帕特城堡
aliases: [Strobilos, Çıfıt Kalesi]
description:
  en: >-
    Broken walls crown the cone-shaped hill above Aspat Bay, once a Byzantine stronghold called Strobilos and later a pirates’ lookout. They can be seen from many sides, best with binoculars. The climb is a hard hour and is reported to be forbidden, so enjoy the castle from the shore.
  de: >-
    Mauerreste krönen den kegelförmigen Berg über der Bucht von Aspat, einst eine byzantinische Festung namens Strobilos und später ein Ausguck der Piraten. Sie sind von vielen Seiten zu sehen, am besten mit dem Fernglas. Der Aufstieg dauert eine anstrengende Stunde und soll verboten sein; betrachten Sie die Burg daher vom Ufer.
  tr: >-
    Aspat Koyu’nun üzerindeki konik tepeyi taçlandıran yıkık surlar, bir zamanlar Strobilos adlı Bizans kalesi, sonraları korsanların gözetleme yeriydi. Surlar pek çok yönden, en iyi dürbünle görülür. Tırmanış zorlu bir saat sürer ve yasak olduğu bildirilmektedir; kaleyi kıyıdan seyredin.
  ru: >-
    Остатки стен венчают конический холм над бухтой Аспат: здесь была византийская крепость Стробилос, а позже дозорный пункт пиратов. Их видно с разных сторон, лучше всего в бинокль. Трудный подъём занимает час и, по имеющимся сведениям, запрещён, поэтому любуйтесь крепостью с берега.
  zh-Hans: >-
    阿斯帕特湾上方的锥形山顶残留着断墙，这里曾是名为斯特罗比洛斯的拜占庭要塞，后来成为海盗的瞭望点。从许多方向都能望见城墙，用望远镜看得最清楚。登山需艰难攀爬一小时，且据称禁止攀登，请在岸边远观。
sourceIds: [cekiste-aspat, sail-friend-aspat, bodrumurlaub-aspat]
lastChecked: 2027-01-11
pictures: [aspat-castle]
defaultVisitMinutes: 20
