category: hotel
areaId: yalikavak
lat: 37.121
lon: 27.2804
coordinateSource: >-
  Michelin Guide row "Hodan Yalıkavak", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv; anchor. Position of the on-site restaurant Hodan Yalıkavak.
coordinateLicense: unlicensed
name:
  en: Avantgarde Refined Yalıkavak
  de: Avantgarde Refined Yalıkavak
  tr: Avantgarde Refined Yalıkavak
  ru: Avantgarde Refined Yalıkavak
  zh-Hans: Avantgarde Refined Yalıkavak
aliases: [Hodan]
description:
  en: >-
    A 31-room boutique hotel on the Küdür peninsula, across the bay from central Yalıkavak. Çiğdem Seferoğlu’s Michelin-listed Hodan serves fish and vegetable dishes here, outdoors and facing the sea.
  de: >-
    Ein Boutiquehotel mit 31 Zimmern auf der Halbinsel Küdür, dem Zentrum von Yalıkavak gegenüber. Çiğdem Seferoğlus von Michelin empfohlenes Hodan serviert hier Fisch- und Gemüsegerichte, im Freien und mit Meerblick.
  tr: >-
    Yalıkavak merkezinin karşısında, Küdür yarımadasında 31 odalı bir butik otel. Çiğdem Seferoğlu’nun Michelin Rehberi’ndeki restoranı Hodan burada, açık havada ve denize karşı balık ve sebze yemekleri sunuyor.
  ru: >-
    Бутик-отель на 31 номер на полуострове Кюдюр, через бухту от центра Ялыкавака. Здесь работает ресторан Чигдем Сефероглу Hodan из гида Michelin: рыбу и овощные блюда подают на воздухе с видом на море.
  zh-Hans: >-
    一家有31间客房的精品酒店，位于屈迪尔半岛，与亚勒卡瓦克镇中心隔湾相望。Çiğdem Seferoğlu 主理的 Hodan 餐厅入选米其林指南，在这里面海露天供应鱼和蔬菜料理。
sourceIds: [bodrum-otel-register, michelin-hodan, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-balcony]
defaultVisitMinutes: 60
phone: '+90 252 385 37 65'
website: https://www.avantgardecollection.com/refined-yalikavak-hotel-bodrum/
priceText:
  en: >-
    About US$340 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 340 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 340 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 340 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为340美元。价格因日期和房型而异。
