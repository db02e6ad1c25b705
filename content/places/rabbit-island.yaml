category: ancientSite
areaId: gumusluk
lat: 37.0524
lon: 27.233
coordinateSource: >-
  sail-friend.club/listings/tavsan-island-anchorage/. 100 m from the Pleiades OSM point for Myndos; the islet is missing from every coastline tested.
coordinateLicense: unlicensed
name:
  en: Rabbit Island
  de: Haseninsel
  tr: Tavşan Adası
  ru: Кроличий остров
  zh-Hans: 兔子岛
aliases: [Asar Adası]
description:
  en: >-
    A sunken wall of ancient Myndos links this islet to the shore at Gümüşlük, and surfaces when the sea is low. The island has been closed for excavation and may still be fenced off, so count on seeing it from outside. If you wade out, wear water shoes and keep to the pebbles beside the smooth ancient stones, which are very slippery. The water is usually knee-deep but can reach the waist.
  de: >-
    Eine versunkene Mauer des antiken Myndos verbindet das Inselchen mit dem Ufer von Gümüşlük und taucht bei niedrigem Wasser auf. Die Insel wurde für Ausgrabungen gesperrt und ist womöglich noch eingezäunt; rechnen Sie damit, sie nur von außen zu sehen. Wenn Sie hinüberwaten, tragen Sie Badeschuhe und bleiben Sie auf dem Kies neben den glatten antiken Steinen, die sehr rutschig sind. Das Wasser ist meist knietief, kann aber bis zur Taille reichen.
  tr: >-
    Antik Myndos’un batık bir duvarı bu adacığı Gümüşlük kıyısına bağlar ve deniz çekildiğinde ortaya çıkar. Ada kazılar nedeniyle kapatılmıştı ve hâlâ çitle çevrili olabilir; yalnızca dışarıdan görebileceğinizi hesaba katın. Suda yürüyecekseniz deniz ayakkabısı giyin ve çok kaygan olan düz antik taşlardan değil, yanındaki çakıldan gidin. Su genellikle diz boyudur, ancak bele kadar çıkabilir.
  ru: >-
    Затопленная стена древнего Минда соединяет островок с берегом Гюмюшлюка и обнажается при низкой воде. Остров закрывали на раскопки, и он может быть по-прежнему огорожен, так что рассчитывайте увидеть его только снаружи. Если пойдёте вброд, наденьте аквашузы и держитесь гальки рядом с гладкими античными плитами: они очень скользкие. Обычно воды по колено, но бывает и по пояс.
  zh-Hans: >-
    古明多斯一道沉入水下的城墙把这座小岛与居米什吕克的海岸相连，水位低时会露出海面。小岛曾因考古发掘而关闭，现在可能仍有围栏，请做好只能在外面观看的准备。若要涉水，请穿涉水鞋，走旁边的卵石，不要踩非常湿滑的古代石面。水深通常及膝，但也可能齐腰。
sourceIds:
  [
    dailysabah-rabbit-island,
    peninsula-travel-guide-rabbit-island,
    gumuslukvilla-rabbit-island,
    travelamigos-rabbit-island,
  ]
lastChecked: 2027-01-11
pictures: [rabbit-island]
defaultVisitMinutes: 30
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
