category: nightlife
areaId: yalikavak
lat: 37.1149
lon: 27.3253
coordinateSource: >-
  Michelin Guide row "Ferhunde Meyhane", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Ferhunde Meyhane
  de: Ferhunde Meyhane
  tr: Ferhunde Meyhane
  ru: Ferhunde Meyhane
  zh-Hans: Ferhunde Meyhane
description:
  en: >-
    Dinner turns into a party at this garden tavern near Yalıkavak, as a DJ or band takes over. Everyone has the same set menu of meze and grills to share, with drinks included. Reserve a table.
  de: >-
    In dieser Gartentaverne bei Yalıkavak wird aus dem Abendessen ein Fest, sobald DJ oder Band übernehmen. Alle bekommen dasselbe Menü aus Meze und Gegrilltem zum Teilen, Getränke inklusive. Reservieren Sie einen Tisch.
  tr: >-
    Yalıkavak yakınındaki bu bahçe meyhanesinde DJ ya da canlı müzik başlayınca yemek eğlenceye dönüşür. Herkese paylaşımlık meze ve ızgaralardan oluşan, içki dâhil aynı fiks menü gelir. Masa ayırtın.
  ru: >-
    В этой садовой таверне близ Ялыкавака ужин переходит в вечеринку, когда начинают играть диджей или группа. Для всех одно сет-меню из мезе и блюд с гриля на компанию, напитки включены. Столик нужно бронировать.
  zh-Hans: >-
    这家花园酒馆位于亚勒卡瓦克附近，DJ 或乐队一登场，晚餐就变成了派对。只有一种套餐，包含供分享的前菜、烤肉和酒水。请提前订位。
sourceIds: [michelin-ferhunde-meyhane]
lastChecked: 2027-01-11
pictures: [nightlife-meyhane]
defaultVisitMinutes: 180
phone: '+90 532 309 72 74'
website: https://www.ferhundemeyhane.com/
priceText:
  en: >-
    Michelin price band 4 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 4 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 4.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 4 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第4档（共4档，第4档最高）。
