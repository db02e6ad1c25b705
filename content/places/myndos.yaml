category: ancientSite
areaId: gumusluk
lat: 37.058
lon: 27.2347
coordinateSource: >-
  pleiades.stoa.org/places/599811. ToposText location in the Pleiades record; the site underlies the village.
coordinateLicense: open
name:
  en: Ancient Myndos
  de: Antikes Myndos
  tr: Myndos Antik Kenti
  ru: Древний Минд
  zh-Hans: 明多斯古城
aliases: [Myndus, Mindos, Миндос]
description:
  en: >-
    Mausolus moved the town of Myndos to this harbour in the 4th century BC and ringed it with 3.5 km of wall. Most of it now lies under Gümüşlük, its fields or the sea, so come for a country walk past stray blocks, wall stretches and a ruined bath. Some of the ground is private. The climb to the flagpole on the headland gives the best view of the site and its sunken pier.
  de: >-
    Mausolos verlegte die Stadt Myndos im 4. Jahrhundert v. Chr. an diesen Hafen und umgab sie mit einer 3,5 km langen Mauer. Das meiste liegt heute unter Gümüşlük, seinen Feldern oder dem Meer; erwarten Sie also einen ländlichen Spaziergang vorbei an Quadern, Mauerstücken und einer Badruine. Ein Teil des Geländes ist privat. Vom Fahnenmast auf der Landzunge überblicken Sie die Stätte und ihre versunkene Mole am besten.
  tr: >-
    Mausolos, MÖ 4. yüzyılda Myndos’u bu limana taşıdı ve 3,5 km’lik surla çevirdi. Kentin büyük bölümü bugün Gümüşlük’ün, tarlaların ya da denizin altındadır; sizi dağınık bloklar, sur parçaları ve bir hamam kalıntısı arasında bir kır yürüyüşü bekler. Arazinin bir kısmı özel mülktür. Kenti ve batık iskeleyi en iyi, burundaki bayrak direğine çıkınca görürsünüz.
  ru: >-
    В IV веке до н. э. Мавсол перенёс Минд к этой гавани и обнёс его стеной длиной 3,5 км. Почти весь город теперь скрыт под Гюмюшлюком, полями или морем, так что вас ждёт сельская прогулка мимо отдельных блоков, участков стен и руин бани. Часть земли находится в частной собственности. Лучший вид на городище и затопленный причал открывается от флагштока на мысе.
  zh-Hans: >-
    公元前4世纪，摩索拉斯把明多斯迁到这处港湾，并筑起3.5公里长的城墙。古城如今大多埋在居米什吕克的村舍、田野和海水之下，来这里更像一次乡间散步，沿途可见零散的石块、残墙和浴场遗迹。部分土地为私人所有。登上海岬的旗杆处，最能看清遗址和水下的古码头。
sourceIds: [john-bm-myndos, peter-sommer-myndos, blue-velvet-myndos]
lastChecked: 2027-01-11
pictures: [myndos]
defaultVisitMinutes: 60
guidance:
  - kind: transport
    text:
      en: >-
        Minibuses run from Bodrum’s central station to Gümüşlük by way of Gürece and Dereköy. Drivers use the car park at the village entrance and walk in.
      de: >-
        Minibusse fahren von Bodrums zentraler Station über Gürece und Dereköy nach Gümüşlük. Wer mit dem Auto kommt, parkt am Dorfeingang und geht zu Fuß weiter.
      tr: >-
        Gümüşlük dolmuşları Bodrum Merkez Garaj’dan kalkar, Gürece ve Dereköy’den geçer. Arabayla gelenler köy girişindeki otoparka park edip yürür.
      ru: >-
        Маршрутки идут в Гюмюшлюк от центральной станции Бодрума через Гюредже и Дерекёй. Машину оставляют на парковке у въезда в деревню и дальше идут пешком.
      zh-Hans: >-
        小巴从博德鲁姆中心小巴站出发，经居雷杰和代雷柯伊到达居米什吕克。自驾者需把车停在村口停车场，再步行入村。
    sourceIds: [rovingjay-gumusluk, alaturka-gumusluk, bodrumsseiten-gumusluk]
