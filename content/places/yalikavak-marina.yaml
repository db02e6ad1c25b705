category: marina
areaId: yalikavak
lat: 37.1021
lon: 27.2841
coordinateSource: >-
  Google Places export ChIJ_759OOxxvhQRXZc1KZwApPw, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Yalıkavak Marina
  de: Marina Yalıkavak
  tr: Yalıkavak Marina
  ru: Марина Ялыкавака
  zh-Hans: 亚勒卡瓦克游艇码头
aliases: [Palmarina, Port Bodrum]
description:
  en: >-
    Superyachts moor here along a promenade of designer shops and restaurants, the showiest stroll on the peninsula. Emre Arolat’s architects redesigned the marina with the stone streets of ancient cities in mind. Walk out along the link to the small island, which has restaurants and shops of its own.
  de: >-
    Hier liegen Superyachten an einer Promenade mit Designerläden und Restaurants, der mondänsten Flaniermeile der Halbinsel. Das Büro von Emre Arolat gestaltete die Marina nach dem Vorbild steinerner Gassen antiker Städte neu. Gehen Sie über den Damm zur kleinen Insel, die eigene Restaurants und Geschäfte hat.
  tr: >-
    Süper yatlar burada, tasarım mağazaları ve restoranlarla çevrili, yarımadanın en gösterişli gezinti yolu boyunca bağlanır. Emre Arolat Mimarlık marinayı antik kentlerin taş sokaklarından esinlenerek yeniden tasarladı. Kendi restoran ve mağazaları olan küçük adaya bağlantı yolundan yürüyebilirsiniz.
  ru: >-
    Суперъяхты швартуются здесь вдоль набережной с дизайнерскими бутиками и ресторанами, самой нарядной на полуострове. Бюро Эмре Аролата перестроило марину, вдохновляясь каменными улицами древних городов. Пройдите по перемычке на островок, где есть свои рестораны и магазины.
  zh-Hans: >-
    超级游艇停靠在名品店和餐厅林立的步道旁，这里是半岛上最奢华的散步去处。Emre Arolat 建筑事务所以古城的石板街巷为灵感，重新设计了码头。可沿连接通道走上小岛，岛上另有餐厅和商店。
sourceIds: [mett-bodrum, longsummer-yalikavak, home-review-yalikavak-marina]
lastChecked: 2027-01-11
pictures: [yalikavak-marina]
defaultVisitMinutes: 75
guidance:
  - kind: transport
    text:
      en: >-
        Yalıkavak is 18 km from Bodrum town, about 30 minutes by minibus.
      de: >-
        Yalıkavak liegt 18 km von Bodrum entfernt, etwa 30 Minuten mit dem Minibus.
      tr: >-
        Yalıkavak, Bodrum merkezine 18 km uzaklıktadır; dolmuşla yaklaşık 30 dakika sürer.
      ru: >-
        Ялыкавак находится в 18 км от Бодрума, примерно в 30 минутах на маршрутке.
      zh-Hans: >-
        亚勒卡瓦克距博德鲁姆市区18公里，乘小巴约30分钟。
    sourceIds: [bodrumsseiten-yalikavak, enjoy-bodrum-boat]
