category: bay
areaId: yalikavak
lat: 37.1234
lon: 27.2598
coordinateSource: >-
  pleiades.stoa.org/places/599865
coordinateLicense: open
name:
  en: Küdür Inlet (Panormos)
  de: Küdür-Bucht (Panormos)
  tr: Küdür Koyu (Panormos)
  ru: Бухта Кюдюр (Панорм)
  zh-Hans: 屈迪尔湾（帕诺尔莫斯）
aliases: [Panormus]
description:
  en: >-
    A long, narrow inlet cuts into the north side of the Küdür peninsula, near Yalıkavak. The Barrington Atlas of the classical world places Panormos here, a name recorded in Roman times. The peninsula’s wild shore appeals to people who like looking for birds and plants.
  de: >-
    Eine lange, schmale Bucht schneidet bei Yalıkavak in die Nordseite der Halbinsel Küdür ein. Der Barrington-Atlas der antiken Welt verortet hier Panormos, einen in römischer Zeit belegten Namen. Das wilde Ufer der Halbinsel reizt alle, die gern Vögel und Pflanzen beobachten.
  tr: >-
    Yalıkavak yakınındaki Küdür Yarımadası’nın kuzeyine uzun, dar bir koy sokulur. Antik dünyayı gösteren Barrington Atlası, adı Roma döneminde geçen Panormos’u buraya yerleştirir. Yarımadanın yabanıl kıyısı kuş ve bitki gözlemini sevenlere hitap eder.
  ru: >-
    Длинная узкая бухта вдаётся в северный берег полуострова Кюдюр близ Ялыкавака. Баррингтонский атлас античного мира помещает сюда Панорм, название которого известно с римских времён. Дикий берег полуострова понравится тем, кто любит наблюдать за птицами и растениями.
  zh-Hans: >-
    一道狭长的海湾切入亚勒卡瓦克附近屈迪尔半岛的北侧。《巴林顿古典世界地图集》把罗马时代见于记载的帕诺尔莫斯标在这里。半岛原生态的海岸很吸引喜欢观鸟和观察植物的人。
sourceIds: [pleiades-panormos, lavanta-surroundings]
lastChecked: 2027-01-11
pictures: [kudur-inlet]
defaultVisitMinutes: 60
guidance:
  - kind: beach
    text:
      en: >-
        For an early-morning swim on the Küdür peninsula, try the cove called Arka Küdür: turn left after the Küdür mosque and follow Fok Caddesi. The whole area is windy.
      de: >-
        Für ein Bad am frühen Morgen bietet sich auf der Halbinsel Küdür die Bucht Arka Küdür an: Biegen Sie nach der Küdür-Moschee links ab und folgen Sie der Fok Caddesi. Die ganze Gegend ist windig.
      tr: >-
        Küdür Yarımadası’nda sabah erken yüzmek için Arka Küdür koyunu deneyin: Küdür Camii’nden sonra sola dönüp Fok Caddesi’ni izleyin. Bölgenin tamamı rüzgârlıdır.
      ru: >-
        Для купания ранним утром на полуострове Кюдюр подойдёт бухта Арка-Кюдюр: после мечети Кюдюр поверните налево и следуйте по улице Фок-Джаддеси. Во всей округе ветрено.
      zh-Hans: >-
        想在屈迪尔半岛晨泳，可去名为Arka Küdür的小海湾：过屈迪尔清真寺后左转，沿Fok Caddesi街前行。这一带风都比较大。
    sourceIds: [bodrumsseiten-yalikavak]
