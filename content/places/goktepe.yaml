category: viewpoint
areaId: bodrum-town
lat: 37.0429
lon: 27.4202
coordinateSource: >-
  pleiades.stoa.org/places/599636. Pleiades acropolis location, on the hill behind the theatre.
coordinateLicense: open
name:
  en: Göktepe Hill
  de: Hügel Göktepe
  tr: Göktepe
  ru: Холм Гёктепе
  zh-Hans: 格克泰佩山
description:
  en: >-
    Hundreds of Hellenistic and Roman tombs are cut into the rock of the hill behind the ancient theatre, a few with traces of painting. The short climb gives a view of the whole town and the line of its ancient walls. Go early in the morning or towards evening.
  de: >-
    Hunderte hellenistische und römische Gräber sind in den Fels des Hügels hinter dem antiken Theater gehauen, einige wenige mit Resten von Malerei. Der kurze Aufstieg bietet einen Blick über die ganze Stadt und den Verlauf ihrer antiken Mauern. Gehen Sie frühmorgens oder gegen Abend.
  tr: >-
    Antik tiyatronun arkasındaki tepenin kayalarına, birkaçında fresk izleri kalmış yüzlerce Helenistik ve Roma mezarı oyulmuştur. Kısa bir tırmanışla bütün kenti ve antik surların hattını görürsünüz. Sabah erken ya da akşamüstü çıkın.
  ru: >-
    В скалах холма за античным театром высечены сотни эллинистических и римских гробниц, в нескольких остались следы росписи. После короткого подъёма виден весь город и линия его древних стен. Идите рано утром или ближе к вечеру.
  zh-Hans: >-
    古剧场背后的山岩上凿有数百座希腊化时期和罗马时期的墓室，少数还留有壁画痕迹。攀登一小段路，便可俯瞰全城和古城墙的走向。宜在清晨或傍晚前往。
sourceIds: [wikipedia-goktepe, bodrum-municipality-theatre]
lastChecked: 2027-01-11
pictures: [goktepe]
defaultVisitMinutes: 45
