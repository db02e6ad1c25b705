category: ancientSite
areaId: ortakent-yahsi
lat: 37.0397
lon: 27.3178
coordinateSource: >-
  topostext.org/place/370273UTel. Stated precision 200 m.
coordinateLicense: unlicensed
name:
  en: Telmissos
  de: Telmissos
  tr: Telmissos Antik Kenti
  ru: Телмисс
  zh-Hans: 特尔米索斯古城
aliases: [Telmessos, Telmissus, Gürece]
description:
  en: >-
    The hill behind Gürece is thought to be the site of Telmissos, a Lelegian town famous for its oracle and temple of Apollo. A tower of squared blocks still stands on the summit, with stretches of wall and rock-cut tombs nearby. It suits walkers who like their ruins unexcavated.
  de: >-
    Der Hügel hinter Gürece gilt als Stätte von Telmissos, einer lelegischen Stadt, die für ihr Orakel und ihren Apollontempel berühmt war. Auf dem Gipfel steht noch ein Turm aus Quadern, in der Nähe liegen Mauerstücke und Felsgräber. Ein Ziel für Wanderer, die unausgegrabene Ruinen mögen.
  tr: >-
    Gürece’nin arkasındaki tepenin, kehanet merkezi ve Apollon Tapınağı ile ünlü Leleg kenti Telmissos olduğu düşünülür. Zirvede kesme taştan bir kule hâlâ ayaktadır; çevresinde sur parçaları ve kaya mezarları vardır. Kazı görmemiş kalıntıları seven yürüyüşçülere göredir.
  ru: >-
    На холме за деревней Гюредже, как полагают, стоял Телмисс, лелегский город, славившийся оракулом и храмом Аполлона. На вершине сохранилась башня из тёсаных блоков, рядом — участки стен и скальные гробницы. Место для тех, кто любит пешие прогулки и нераскопанные руины.
  zh-Hans: >-
    居雷杰村后的山丘被认为是特尔米索斯的所在地，这座勒勒吉城镇曾以神谕和阿波罗神庙闻名。山顶仍立着一座方石砌成的塔楼，附近有残墙和岩墓。适合喜欢未经发掘遗址的徒步者。
sourceIds: [bodrumpages-ancient-sites, turcom-lelegian-sites]
lastChecked: 2027-01-11
pictures: [telmissos]
defaultVisitMinutes: 60
guidance:
  - kind: transport
    text:
      en: >-
        Gürece is on the road from Bodrum to Turgutreis, 3 km past Ortakent. The hill rises north of the road.
      de: >-
        Gürece liegt an der Straße von Bodrum nach Turgutreis, 3 km hinter Ortakent. Der Hügel erhebt sich nördlich der Straße.
      tr: >-
        Gürece, Bodrum–Turgutreis yolu üzerinde, Ortakent’ten 3 km sonradır. Tepe yolun kuzeyinde yükselir.
      ru: >-
        Гюредже стоит на дороге из Бодрума в Тургутрейс, в 3 км за Ортакентом. Холм поднимается к северу от дороги.
      zh-Hans: >-
        居雷杰位于博德鲁姆通往图尔古特雷斯的公路旁，过奥塔肯特3公里即到，山丘在公路北侧。
    sourceIds: [peninsula-guide-ancient-settlements]
