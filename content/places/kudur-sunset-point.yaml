category: viewpoint
areaId: yalikavak
lat: 37.1252
lon: 27.2803
coordinateSource: >-
  Google Places export ChIJW0nPbgBxvhQR-dAKShkmTC8, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json. Informal user pin "Top peak sunset view" with 2 reviews; the name here is descriptive.
coordinateLicense: unlicensed
name:
  en: Küdür Sunset Point
  de: Aussichtspunkt Küdür
  tr: Küdür Gün Batımı Noktası
  ru: Закатная площадка на Кюдюре
  zh-Hans: 屈迪尔日落观景点
aliases: [Küdür Yarımadası]
description:
  en: >-
    This is an informal hilltop spot for the sunset on the Küdür peninsula, across the bay from Yalıkavak Marina. The peninsula is a strictly protected nature reserve and archaeological site, with rock tombs in its slopes and monk seals breeding along its shore. Public access is unconfirmed, so keep to existing roads and respect any signs.
  de: >-
    Dies ist ein inoffizieller Aussichtspunkt für den Sonnenuntergang auf der Halbinsel Küdür, gegenüber der Marina Yalıkavak. Die Halbinsel ist ein streng geschütztes Naturreservat und Bodendenkmal mit Felsgräbern an den Hängen und Mönchsrobben, die an der Küste ihre Jungen aufziehen. Ein öffentlicher Zugang ist nicht bestätigt; bleiben Sie auf vorhandenen Wegen und beachten Sie die Schilder.
  tr: >-
    Yalıkavak Marina’nın karşısındaki Küdür Yarımadası’nda, gün batımı için çıkılan düzenlenmemiş bir tepedir. Yamaçlarında kaya mezarları bulunan, kıyısında Akdeniz foklarının ürediği yarımada, kesin korunan doğal alan ve arkeolojik sittir. Ziyarete açık olduğu doğrulanmamıştır; mevcut yollardan ayrılmayın ve levhalara uyun.
  ru: >-
    На этот необорудованный холм на полуострове Кюдюр, через залив от марины Ялыкавака, поднимаются смотреть закат. Полуостров — строго охраняемый природный и археологический заповедник со скальными гробницами на склонах и тюленями-монахами, которые выводят потомство у берега. Доступ для посетителей не подтверждён, поэтому держитесь дорог и следуйте указаниям на табличках.
  zh-Hans: >-
    这是屈迪尔半岛上一处非正式的山顶观日落地点，与亚勒卡瓦克游艇码头隔湾相望。半岛是受严格保护的自然保护区和考古遗址，山坡上有岩墓，沿岸有僧海豹繁殖。是否对公众开放未经确认，请只走现有道路并遵守告示。
sourceIds: [wikipedia-kudur, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [kudur-sunset-point]
defaultVisitMinutes: 40
