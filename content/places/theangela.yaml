category: ancientSite
areaId: yaliciftlik
lat: 37.0427
lon: 27.5973
coordinateSource: >-
  pleiades.stoa.org/places/599969
coordinateLicense: open
name:
  en: Theangela
  de: Theangela
  tr: Theangela Antik Kenti
  ru: Феангела
  zh-Hans: 忒安格拉古城
aliases: [Etrim, Kale Dağı, Теангела]
description:
  en: >-
    Mausolus resettled the people of Syangela on this 538 m mountain near Etrim, behind walls up to 3 m thick. Apart from the ramparts, there is little to see but house foundations and cisterns. The reward for a steep climb is the view over the Gulf of Gökova and the peninsula; choose a cool day.
  de: >-
    Mausolos siedelte die Bewohner von Syangela auf diesen 538 m hohen Berg bei Etrim um, hinter bis zu 3 m dicke Mauern. Außer den Wällen ist wenig mehr als Hausfundamente und Zisternen zu sehen. Der steile Aufstieg wird mit dem Blick über den Golf von Gökova und die Halbinsel belohnt; wählen Sie einen kühlen Tag.
  tr: >-
    Mausolos, Syangela halkını Etrim yakınındaki 538 m’lik bu dağa, kalınlığı 3 m’yi bulan surların ardına yerleştirdi. Surlar dışında toprak üstünde ev temelleri ve sarnıçlardan fazlası pek görülmez. Dik tırmanışın ödülü Gökova Körfezi ve yarımada manzarasıdır; serin bir gün seçin.
  ru: >-
    Мавсол переселил жителей Сиангелы на эту гору высотой 538 м близ Этрима, за стены толщиной до 3 м. Кроме укреплений, на поверхности видны в основном фундаменты домов и цистерны. Награда за крутой подъём — вид на залив Гёкова и полуостров; выбирайте прохладный день.
  zh-Hans: >-
    摩索拉斯把叙安格拉的居民迁到埃特里姆附近这座538米高的山上，城墙最厚达3米。除城墙外，地面上主要只能看到房基和蓄水池。陡峭攀登的回报是格科瓦湾和半岛的全景；请选凉爽的日子前往。
sourceIds: [garova-theangela, gturkiye-theangela]
lastChecked: 2027-01-11
pictures: [theangela]
defaultVisitMinutes: 90
guidance:
  - kind: transport
    text:
      en: >-
        The walk up from the Pınarlıbelen and Etrim side takes one and a half to two hours, and a village guide is recommended. A road to the fire lookout on the mountain turns off between Etrim and Yalıçiftlik.
      de: >-
        Der Aufstieg von Pınarlıbelen und Etrim dauert anderthalb bis zwei Stunden; ein Führer aus dem Dorf wird empfohlen. Zwischen Etrim und Yalıçiftlik zweigt ein Fahrweg zur Brandwache auf dem Berg ab.
      tr: >-
        Pınarlıbelen ve Etrim tarafından çıkış bir buçuk–iki saat sürer; köyden rehber almanız önerilir. Dağdaki yangın gözetleme istasyonuna çıkan yol, Etrim ile Yalıçiftlik arasında ayrılır.
      ru: >-
        Подъём со стороны Пынарлыбелена и Этрима занимает полтора-два часа; советуют взять проводника из деревни. Дорога к пожарной вышке на горе отходит между Этримом и Ялычифтликом.
      zh-Hans: >-
        从珀纳尔勒贝伦和埃特里姆一侧登山需一个半到两小时，建议请村里的向导。埃特里姆与亚勒奇夫特利克之间有一条岔路通往山上的防火瞭望站。
    sourceIds: [garova-theangela, gturkiye-theangela]
