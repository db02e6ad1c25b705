category: nightlife
areaId: bodrum-town
lat: 37.0333
lon: 27.4343
coordinateSource: >-
  Google Places export ChIJtyO-B5FtvhQR6dOXSv4GGco, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json; anchor. Position of Kavalye Bar, as a point on the street.
coordinateLicense: unlicensed
name:
  en: Bodrum Bar Street
  de: Barstraße von Bodrum
  tr: Barlar Sokağı
  ru: Улица баров в Бодруме
  zh-Hans: 博德鲁姆酒吧街
aliases: [Cumhuriyet Caddesi]
description:
  en: >-
    A long run of open-fronted bars, clubs and shops behind the town beach, east of the castle. It is rowdier and cheaper than the marina side of town. Little happens before 22:00; for a quieter drink by the water, come in the afternoon.
  de: >-
    Eine lange Reihe offener Bars, Clubs und Läden hinter dem Stadtstrand, östlich der Burg. Hier geht es lauter und günstiger zu als auf der Marinaseite. Vor 22 Uhr ist wenig los; für einen ruhigen Drink am Wasser kommen Sie am Nachmittag.
  tr: >-
    Kalenin doğusunda, şehir plajının arkasında sıralanan, önü açık barlar, kulüpler ve dükkânlar. Marina tarafına göre daha gürültülü ve daha ucuzdur. Saat 22:00’den önce pek hareket olmaz; deniz kenarında sakin bir içki için öğleden sonra gelin.
  ru: >-
    Длинная череда открытых баров, клубов и магазинов за городским пляжем, к востоку от замка. Здесь шумнее и дешевле, чем у марины. До 22:00 почти ничего не происходит; чтобы спокойно выпить у воды, приходите днём.
  zh-Hans: >-
    城堡以东、市区海滩后方的一条长街，敞开式酒吧、夜店和商铺一家接一家。这里比游艇码头一带更喧闹，也更便宜。22:00之前比较冷清；想在海边安静地喝一杯，可以下午来。
sourceIds: [travel-guide-turkey-bodrum, perking-the-pansies-bar-street]
lastChecked: 2027-01-11
pictures: [nightlife-street]
defaultVisitMinutes: 120
