category: restaurant
areaId: golturkbuku
lat: 37.1356
lon: 27.3807
coordinateSource: >-
  Michelin Guide row "Maçakızı", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Maçakızı Restaurant
  de: Maçakızı Restaurant
  tr: Maçakızı Restoran
  ru: Maçakızı Restaurant
  zh-Hans: Maçakızı Restaurant
description:
  en: >-
    Aret Sahakyan reworks Aegean cooking at this one-star Michelin restaurant, on the hillside of the Maçakızı hotel above Türkbükü bay. Allow for a long dinner with wine: the list ranges across Türkiye and Europe and is strong on champagne. The approach road is narrow and winding.
  de: >-
    Aret Sahakyan interpretiert in diesem Restaurant mit einem Michelin-Stern die ägäische Küche neu, am Hang des Hotels Maçakızı über der Bucht von Türkbükü. Nehmen Sie sich Zeit für ein langes Abendessen mit Wein: Die Karte umfasst türkische und europäische Anbaugebiete und viel Champagner. Die Zufahrt ist schmal und kurvig.
  tr: >-
    Türkbükü koyuna bakan yamaçtaki Maçakızı otelinin bir Michelin yıldızlı restoranında Aret Sahakyan Ege mutfağını yeniden yorumluyor. Şarap eşliğinde uzun bir akşam yemeğine uygundur: Türkiye ve Avrupa bağlarını kapsayan listede şampanya da boldur. Otele giden yol dar ve virajlıdır.
  ru: >-
    В этом ресторане со звездой Michelin на склоне отеля Maçakızı над бухтой Тюркбюкю Арет Саакян по-новому готовит эгейские блюда. Он подходит для долгого ужина с вином: в карте турецкие и европейские вина и большой выбор шампанского. Дорога сюда узкая и извилистая.
  zh-Hans: >-
    这家米其林一星餐厅位于图尔克布库湾上方山坡的 Maçakızı 酒店内，主厨 Aret Sahakyan 重新演绎爱琴海菜。适合配着葡萄酒慢慢享用晚餐：酒单涵盖土耳其和欧洲产区，香槟尤其丰富。前往的道路狭窄多弯。
sourceIds: [michelin-macakizi-restaurant]
lastChecked: 2027-01-11
pictures: [restaurant-fine-dining]
defaultVisitMinutes: 150
phone: '+90 252 311 24 00'
website: https://www.macakizi.com/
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
