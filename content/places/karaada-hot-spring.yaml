category: wellness
areaId: bodrum-town
lat: 36.9862
lon: 27.4507
coordinateSource: >-
  sail-friend.club/listings/kara-island-anchorage/. One sailing guide; lies on the north shore, as other sources describe.
coordinateLicense: unlicensed
name:
  en: Karaada Hot Spring
  de: Thermalquelle von Karaada
  tr: Karaada Sıcak Su Mağarası
  ru: Горячий источник на острове Караада
  zh-Hans: 卡拉岛温泉
aliases: [Black Island, Kara Ada]
description:
  en: >-
    Mineral water at about 32 °C flows from a cave on pine-covered Karaada, the “Black Island” some 6 km off Bodrum. Bathers coat themselves in its mud, as legend says Cleopatra did, then rinse in the spring and the sea. You can only get here by boat, usually as one stop on a day trip.
  de: >-
    Etwa 32 °C warmes Mineralwasser fließt aus einer Höhle auf dem kiefernbewachsenen Karaada, der „Schwarzen Insel“ rund 6 km vor Bodrum. Badende reiben sich mit dem Schlamm ein, wie der Legende nach schon Kleopatra, und spülen ihn in Quelle und Meer ab. Sie kommen nur per Boot hierher, meist als Halt eines Tagesausflugs.
  tr: >-
    Bodrum’un yaklaşık 6 km açığındaki çamlarla kaplı Karaada’da bir mağaradan 32 °C dolayında mineralli su çıkar. Ziyaretçiler, efsaneye göre Kleopatra’nın yaptığı gibi çamur sürünür, sonra kaynakta ve denizde durulanır. Buraya yalnızca tekneyle, çoğunlukla günlük turun bir durağı olarak gelinir.
  ru: >-
    Из пещеры на поросшем соснами острове Караада («Чёрном»), примерно в 6 км от Бодрума, вытекает минеральная вода температурой около 32 °C. Купальщики обмазываются грязью, как, по легенде, делала Клеопатра, и смывают её в источнике и море. Попасть сюда можно только по воде, обычно во время дневной морской прогулки.
  zh-Hans: >-
    卡拉岛意为“黑岛”，距博德鲁姆约6公里，岛上松林茂密，一处洞穴中涌出约32°C的矿泉水。游人像传说中的埃及艳后那样把泥涂满全身，再到泉水和海里冲净。这里只能乘船抵达，通常是一日游的一站。
sourceIds: [nomadic-niko-karaada, peninsula-guide-karaada]
lastChecked: 2027-01-11
pictures: [wellness-sea-cave]
defaultVisitMinutes: 60
isBoatOnly: true
priceText:
  en: >-
    A small entry fee was charged in 2022; the amount is unknown.
  de: >-
    2022 wurde ein kleiner Eintritt verlangt; die Höhe ist unbekannt.
  tr: >-
    2022’de küçük bir giriş ücreti alınıyordu; tutarı bilinmiyor.
  ru: >-
    В 2022 году за вход брали небольшую плату; сумма неизвестна.
  zh-Hans: >-
    2022年收取少量门票，具体金额不详。
