order: 5
title:
  en: From the windmills to the sunset
  de: Von den Windmühlen zum Sonnenuntergang
  tr: Yel değirmenlerinden gün batımına
  ru: От ветряных мельниц к закату
  zh-Hans: 从风车到西岸日落
description:
  en: >-
    Set off after lunch from the windmills above Gümbet and follow the sun to the lighthouse on the south-west cape. Stop for coffee at Turgutreis marina, swim at Kadıkalesi and climb to the stone houses of Karakaya as the day cools. Dinner is in Limon’s garden at Gümüşlük, with the sun going down over the sea; book ahead. The times suit summer evenings, so start an hour earlier from late September.
  de: >-
    Brechen Sie nach dem Mittagessen an den Windmühlen über Gümbet auf und folgen Sie der Sonne zum Leuchtturm am Südwestkap. Trinken Sie in der Marina von Turgutreis einen Kaffee, baden Sie in Kadıkalesi und steigen Sie zu den Steinhäusern von Karakaya hinauf, wenn es kühler wird. Zu Abend essen Sie im Garten des Limon in Gümüşlük, während die Sonne über dem Meer untergeht; reservieren Sie vorab. Die Zeiten passen zu Sommerabenden, starten Sie ab Ende September also eine Stunde früher.
  tr: >-
    Öğle yemeğinden sonra Gümbet’in üzerindeki yel değirmenlerinden yola çıkın ve güneşi güneybatı burnundaki fenere kadar izleyin. Turgutreis marinasında kahve için, Kadıkalesi’nde yüzün, hava serinlerken Karakaya’nın taş evlerine çıkın. Akşam yemeği, güneş denize inerken Gümüşlük’te Limon’un bahçesinde; önceden yer ayırtın. Saatler yaz akşamlarına göredir; eylül sonundan itibaren bir saat erken başlayın.
  ru: >-
    После обеда отправляйтесь от мельниц над Гюмбетом вслед за солнцем к маяку на юго-западном мысе. Выпейте кофе в марине Тургутрейса, искупайтесь в Кадыкалеси, а когда спадёт жара, поднимитесь к каменным домам Каракаи. Ужин ждёт в саду Limon в Гюмюшлюке, пока солнце садится в море; столик закажите заранее. Время рассчитано на летние вечера, поэтому с конца сентября выезжайте на час раньше.
  zh-Hans: >-
    午饭后从古姆贝特上方的风车出发，追着太阳驶向西南海岬的灯塔。在图尔古特雷斯游艇码头喝杯咖啡，到卡德卡莱西游泳，待暑气消退再上山看卡拉卡亚的石屋。晚餐安排在居米什吕克的 Limon 花园，边吃边看海上日落，请提前订位。时间按夏季傍晚安排，九月下旬起请提早一小时出发。
picture: route-western-sunset
startAreaId: gumbet
startTime: '13:30'
mode: drive
stops:
  - placeId: bodrum-windmills
    visitMinutes: 30
  - placeId: huseyin-burnu-lighthouse
    visitMinutes: 25
    leg:
      minutes: 40
      meters: 24000
      reason: >-
        Published: 22 km from Bodrum town to Akyarlar, plus about 3 km of coast road to the cape, less 1 km for the start at the windmills.
  - placeId: d-marin-turgutreis
    visitMinutes: 40
  - placeId: kadikalesi-beach
    visitMinutes: 100
    leg:
      minutes: 10
      meters: 4500
      reason: >-
        Published: 4 km from Turgutreis to Kadıkalesi, plus 0.5 km from the marina through the town centre.
  - placeId: karakaya-village
    visitMinutes: 45
    leg:
      minutes: 20
      meters: 8000
      reason: >-
        Editorial estimate: through Gümüşlük village, then up a narrow hill road; about 8 km at 25 km/h.
  - placeId: limon-gumusluk
    visitMinutes: 120
    leg:
      minutes: 15
      meters: 5000
      reason: >-
        Editorial estimate: down the same narrow road and through the village; about 5 km at 20 km/h.
