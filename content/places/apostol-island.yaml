category: ancientSite
areaId: gundogan
lat: 37.1678
lon: 27.3699
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json (shoreline geometry). Centre of OSM way 4519624, not the church itself.
coordinateLicense: open
name:
  en: Apostol Island Church
  de: Kirche auf der Apostelinsel
  tr: Küçük Tavşan Adası (Apostol Kilisesi)
  ru: Церковь на острове Апостол
  zh-Hans: 使徒岛教堂
aliases: [Apostol Adası, Little Rabbit Island]
description:
  en: >-
    A ruined Byzantine basilica stands on top of this island off the northern tip of the peninsula. Its three aisles date from around AD 600 and keep traces of frescoes, with stepped seats for the clergy in the apse. Cisterns and the remains of houses lie around it.
  de: >-
    Auf der Kuppe dieser Insel vor der Nordspitze der Halbinsel steht die Ruine einer byzantinischen Basilika. Ihre drei Schiffe stammen aus der Zeit um 600 und bewahren Freskenreste, die Apsis eine gestufte Priesterbank. Ringsum liegen Zisternen und Reste von Häusern.
  tr: >-
    Yarımadanın kuzey ucunun açığındaki bu adanın tepesinde yıkık bir Bizans bazilikası durur. MS 600 dolaylarına tarihlenen üç nefli yapıda fresk izleri, apsiste de rahiplerin oturduğu basamaklar korunmuştur. Çevresinde sarnıçlar ve ev kalıntıları vardır.
  ru: >-
    На вершине острова у северной оконечности полуострова стоят руины византийской базилики. Три её нефа построены около 600 года и хранят следы фресок, а в апсиде уцелели ступенчатые скамьи для духовенства. Вокруг видны цистерны и остатки домов.
  zh-Hans: >-
    这座岛位于半岛最北端的外海，岛顶有一座拜占庭教堂的遗迹。教堂为三廊式，约建于公元600年，留有壁画残迹，后殿还有供神职人员就座的阶梯席。周围散布着蓄水池和房屋遗迹。
sourceIds: [yalcin-guran-apostol, peninsula-guide-gundogan]
lastChecked: 2027-01-11
pictures: [apostol-island]
defaultVisitMinutes: 60
isBoatOnly: true
guidance:
  - kind: transport
    text:
      en: >-
        The island is reached only by boat, about 15 minutes from Gündoğan.
      de: >-
        Die Insel ist nur per Boot zu erreichen, in etwa 15 Minuten ab Gündoğan.
      tr: >-
        Adaya yalnızca tekneyle ulaşılır; Gündoğan’dan yaklaşık 15 dakika sürer.
      ru: >-
        На остров можно попасть только на лодке, около 15 минут из Гюндогана.
      zh-Hans: >-
        只能乘船上岛，从京多安出发约15分钟。
    sourceIds: [peninsula-guide-gundogan]
