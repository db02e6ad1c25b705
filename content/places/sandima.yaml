category: ancientSite
areaId: yalikavak
lat: 37.0874
lon: 27.299
coordinateSource: >-
  Google Places export ChIJn5dxuH5zvhQRPNoi4sWIbRA, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Sandıma Village
  de: Dorf Sandıma
  tr: Sandıma Köyü
  ru: Деревня Сандыма
  zh-Hans: 桑德马村
description:
  en: >-
    After some 600 years, the people of Sandıma moved down to the coast and left their stone houses on the hillside above Yalıkavak. Walkers come for the silence, the green of spring and the view over the bay; in 2003 two artists restored one house as a studio. The rest are crumbling and the old school has holes in its floor, so look from outside.
  de: >-
    Nach rund 600 Jahren zogen die Bewohner von Sandıma an die Küste und ließen ihre Steinhäuser am Hang über Yalıkavak zurück. Wanderer kommen wegen der Stille, des Frühlingsgrüns und des Blicks über die Bucht; 2003 richtete ein Künstlerpaar eines der Häuser als Atelier her. Die übrigen verfallen, und im Boden der alten Schule klaffen Löcher; betrachten Sie die Gebäude daher von außen.
  tr: >-
    Sandımalılar yaklaşık 600 yıl sonra kıyıya inince taş evlerini Yalıkavak’ın üzerindeki yamaçta bıraktı. Yürüyüşçüler sessizlik, bahar yeşili ve koy manzarası için gelir; 2003’te iki sanatçı evlerden birini atölye olarak onardı. Ötekiler yıkılmaya yüz tutmuştur, eski okulun zemini de deliktir; dışarıdan bakmakla yetinin.
  ru: >-
    Прожив здесь около 600 лет, жители Сандымы перебрались к морю и оставили каменные дома на склоне над Ялыкаваком. Сюда поднимаются ради тишины, весенней зелени и вида на залив; в 2003 году пара художников восстановила один дом под мастерскую. Остальные разрушаются, а в старой школе провалился пол, поэтому осматривайте здания снаружи.
  zh-Hans: >-
    在此居住约600年后，桑德马的村民迁往海边，把石屋留在了亚勒卡瓦克上方的山坡上。徒步者为这里的寂静、春日绿意和海湾景色而来；2003年，两位艺术家把其中一栋修复成工作室。其余房屋日渐坍塌，旧学校的地板已有破洞，请只在外面观看。
sourceIds: [turkey-inside-sandima, peninsula-travel-guide-sandima, chip-bruce-sandima]
lastChecked: 2027-01-11
pictures: [sandima]
defaultVisitMinutes: 60
guidance:
  - kind: transport
    text:
      en: >-
        There is no bus. Walk up from Yalıkavak in about 45 minutes, partly on a track, or take a taxi up and walk down.
      de: >-
        Es fährt kein Bus. Gehen Sie von Yalıkavak etwa 45 Minuten bergauf, teils auf einem Feldweg, oder fahren Sie mit dem Taxi hinauf und laufen Sie zurück.
      tr: >-
        Otobüs yoktur. Yalıkavak’tan, bir bölümü toprak yol olan yokuşu yaklaşık 45 dakikada yürüyebilir ya da taksiyle çıkıp yürüyerek inebilirsiniz.
      ru: >-
        Автобуса нет. Поднимитесь пешком из Ялыкавака примерно за 45 минут, частью по грунтовке, или доезжайте на такси и спускайтесь пешком.
      zh-Hans: >-
        不通公交。可从亚勒卡瓦克步行上山，约45分钟，部分为土路；也可乘出租车上山，再步行下山。
    sourceIds: [turkey-inside-sandima, peninsula-travel-guide-sandima, idyllvillas-sandima]
