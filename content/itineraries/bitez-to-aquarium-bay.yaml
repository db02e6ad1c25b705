order: 3
title:
  en: Bitez to Aquarium Bay
  de: Von Bitez zur Aquarium-Bucht
  tr: Bitez’den Akvaryum Koyu’na
  ru: Из Битеза в бухту Аквариум
  zh-Hans: 从比泰兹到水族馆湾
description:
  en: >-
    Walk to a turquoise cove that most people see only from a boat. The stony path starts at the far end of Bitez Marina and follows the shore for about an hour, with a few gentle climbs. No road reaches the bay, so you return the same way, and that walk is included, as is a drink on Bitez Beach. Wear sturdy shoes and carry water; September is cooler and brings fewer boats.
  de: >-
    Wandern Sie zu einer türkisfarbenen Bucht, die die meisten nur vom Boot aus sehen. Der steinige Pfad beginnt am hinteren Ende der Marina von Bitez und folgt etwa eine Stunde lang mit leichten Anstiegen der Küste. Keine Straße führt zur Bucht, daher gehen Sie denselben Weg zurück; der Rückweg und ein Getränk am Strand von Bitez sind eingerechnet. Tragen Sie feste Schuhe und nehmen Sie Wasser mit; im September ist es kühler, und es kommen weniger Boote.
  tr: >-
    Çoğu kişinin yalnızca tekneden gördüğü turkuaz bir koya yürüyün. Taşlı patika Bitez Marina’nın sonunda başlar ve hafif yokuşlarla yaklaşık bir saat kıyıyı izler. Koya araç yolu olmadığından aynı patikadan dönersiniz; dönüş de Bitez Plajı’ndaki içecek molası da süreye dâhildir. Sağlam ayakkabı giyin, yanınıza su alın; eylülde hava daha serin, tekneler daha azdır.
  ru: >-
    Дойдите пешком до бирюзовой бухты, которую большинство видит только с лодки. Каменистая тропа начинается в дальнем конце марины Битеза и около часа идёт вдоль берега с небольшими подъёмами. Дороги к бухте нет, поэтому возвращаться вы будете тем же путём; обратный путь и отдых в кафе на пляже Битеза уже учтены. Наденьте крепкую обувь и возьмите воду; в сентябре прохладнее и меньше лодок.
  zh-Hans: >-
    徒步前往一处多数人只能乘船抵达的碧绿海湾。石子小路始于比泰兹游艇码头尽头，沿海岸走约一小时，途中有几段缓坡。海湾不通公路，需原路返回；回程和在比泰兹海滩喝一杯的时间都已计入。请穿结实的鞋并带足饮用水；九月更凉爽，船也更少。
picture: route-bitez-to-aquarium-bay
startAreaId: bitez
startTime: '08:30'
mode: walk
stops:
  - placeId: bitez-marina
    visitMinutes: 10
  - placeId: aquarium-bay
    visitMinutes: 60
    leg:
      minutes: 60
      meters: 3000
      reason: >-
        Hürriyet gives one hour on the stony path from the end of the marina to neighbouring Adaboğazı; Tuseta gives 3 km from Bitez.
  - placeId: bitez-beach
    visitMinutes: 30
    leg:
      minutes: 75
      meters: 4100
      reason: >-
        The same one-hour path back to the marina, plus 1.1 km along the shore at 4.5 km/h.
