category: ancientSite
areaId: konacik
lat: 37.0683
lon: 27.4218
coordinateSource: >-
  topostext.org/place/371274UPed. Acropolis. Google and Ministry pins are about 300 m south-west. The Pleiades point is 1.7 km off.
coordinateLicense: unlicensed
name:
  en: Pedasa
  de: Pedasa
  tr: Pedasa Antik Kenti
  ru: Педаса
  zh-Hans: 佩达萨古城
aliases: [Pedesa, Gökçeler]
description:
  en: >-
    The chief town of the Lelegians, the peninsula’s earliest known people, lies in the wooded hills above Konacık. Its mortarless walls, burial mounds and temple of Athena are the easiest Lelegian ruins to visit, and the citadel sees the sea to both north and south. Herodotus tells that the priestess here grew a beard whenever danger approached.
  de: >-
    Der Hauptort der Leleger, des ältesten bekannten Volks der Halbinsel, liegt in den bewaldeten Hügeln über Konacık. Seine mörtellosen Mauern, Grabhügel und der Athenatempel sind die am leichtesten erreichbaren lelegischen Ruinen, und von der Burg sieht man das Meer im Norden wie im Süden. Laut Herodot wuchs der hiesigen Priesterin ein Bart, sobald Gefahr drohte.
  tr: >-
    Yarımadanın bilinen en eski halkı Leleglerin en önemli kenti, Konacık’ın üzerindeki ormanlık tepelerdedir. Harçsız surları, tümülüsleri ve Athena Tapınağı ile en kolay gezilen Leleg ören yeridir; iç kaleden hem kuzeyde hem güneyde deniz görünür. Herodotos’a göre tehlike yaklaştığında buradaki rahibenin sakalı çıkarmış.
  ru: >-
    Главный город лелегов, древнейшего известного народа полуострова, лежит в лесистых холмах над Конаджиком. Его стены сухой кладки, курганы и храм Афины — самые доступные из лелегских руин, а с цитадели море видно и на севере, и на юге. По словам Геродота, у здешней жрицы при приближении беды вырастала борода.
  zh-Hans: >-
    勒勒吉人是半岛上已知最早的居民，他们最重要的城镇就在科纳哲克上方林木茂密的山中。这里有干砌石墙、坟冢和雅典娜神庙，是最容易到达的勒勒吉遗址，从卫城可以同时望见南北两侧的大海。据希罗多德记载，每逢灾祸将至，这里的女祭司就会长出胡须。
sourceIds: [cekiste-pedasa, backtobodrum-pedasa, bodrumpages-ancient-sites, turcom-lelegian-sites]
lastChecked: 2027-01-11
pictures: [pedasa]
defaultVisitMinutes: 90
guidance:
  - kind: transport
    text:
      en: >-
        A signposted road climbs to the temple, and a stepped path continues to the citadel. The car park has been closed in the past, leaving little room to turn. On foot it is about an hour from Bodrum.
      de: >-
        Eine ausgeschilderte Straße führt hinauf zum Tempel, ein Stufenweg weiter zur Burg. Der Parkplatz war zeitweise gesperrt, sodass kaum Platz zum Wenden blieb. Zu Fuß brauchen Sie von Bodrum etwa eine Stunde.
      tr: >-
        Tabelalı bir yol tapınağa kadar çıkar; iç kaleye basamaklı patikayla devam edilir. Otoparkın kapalı olduğu dönemler olmuştur; o durumda dönüş yeri dardır. Bodrum’dan yürüyerek yaklaşık bir saattir.
      ru: >-
        К храму ведёт дорога с указателями, дальше к цитадели поднимается тропа со ступенями. Парковку в прошлом закрывали, и развернуться было трудно. Пешком из Бодрума около часа.
      zh-Hans: >-
        有路标的公路通到神庙，再沿台阶小路登上卫城。停车场曾经关闭，掉头空间很小。从博德鲁姆步行约一小时。
    sourceIds: [backtobodrum-pedasa, backtobodrum-lelegian-path, bodrumpages-ancient-sites]
