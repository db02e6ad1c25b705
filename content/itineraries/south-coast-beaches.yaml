order: 4
title:
  en: South-coast beaches
  de: Strände der Südküste
  tr: Güney kıyısının plajları
  ru: Пляжи южного побережья
  zh-Hans: 南岸海滩之旅
description:
  en: >-
    Work your way east along the south coast, starting on the fine sand of Akyarlar with Kos across the water. Swim in the sheltered cove of Camel Beach and stroll the promenade at Yahşi, then turn inland to choose lunch from the counter at Kısmet (closed on Sundays). The afternoon belongs to Bitez, where the sea deepens slowly enough for children. At Akyarlar the wind often blows out to sea, so leave inflatables in the car.
  de: >-
    Fahren Sie die Südküste entlang nach Osten, beginnend am feinen Sand von Akyarlar mit Kos gegenüber. Baden Sie in der geschützten Bucht von Camel Beach, bummeln Sie über die Promenade von Yahşi und wählen Sie dann landeinwärts im Kısmet Ihr Mittagessen an der Theke (sonntags geschlossen). Der Nachmittag gehört Bitez, wo das Ufer auch für Kinder flach genug abfällt. In Akyarlar weht der Wind oft aufs Meer hinaus; lassen Sie Luftmatratzen dort im Auto.
  tr: >-
    Kos’a bakan Akyarlar’ın ince kumundan başlayıp güney kıyısı boyunca doğuya ilerleyin. Kargı Plajı’nın korunaklı koyunda yüzün, Yahşi’nin sahil yolunda gezinin, sonra içeriye dönüp Kısmet’in tezgâhından öğle yemeğinizi seçin (pazar günleri kapalı). Öğleden sonrayı, yavaş derinleşen denizi çocuklara da uygun olan Bitez’e ayırın. Akyarlar’da rüzgâr çoğu zaman karadan denize eser; şişme yatakları arabada bırakın.
  ru: >-
    Двигайтесь по южному берегу на восток, начав с мелкого песка Акьярлара, откуда виден Кос. Искупайтесь в укрытой бухте Кэмел-Бич, пройдитесь по набережной Яхши, а затем сверните от моря и выберите обед у витрины в Kısmet (по воскресеньям закрыто). Вторую половину дня проведите в Битезе, где пологое дно подходит и детям. В Акьярларе ветер часто дует в открытое море, так что надувные матрасы оставьте в машине.
  zh-Hans: >-
    从与科斯岛隔海相望的阿克亚尔拉尔细沙滩出发，沿南岸一路向东。在骆驼海滩避风的小湾里游泳，到亚赫希的海滨步道散步，再转向内陆，去 Kısmet 的柜台前挑选午餐（周日休息）。下午留给比泰兹，那里海水由浅渐深，也适合孩子。阿克亚尔拉尔常刮离岸风，充气浮具请留在车上。
picture: route-south-coast-beaches
startAreaId: akyarlar
startTime: '09:00'
mode: drive
stops:
  - placeId: akyarlar-beach
    visitMinutes: 70
  - placeId: camel-beach
    visitMinutes: 75
    leg:
      minutes: 20
      meters: 10000
      reason: >-
        Editorial estimate: the coast road bends around the Karaincir, Aspat and Bağla bays; about 10 km at 30 km/h.
  - placeId: yahsi-beach
    visitMinutes: 45
    leg:
      minutes: 10
      meters: 3000
      reason: >-
        Editorial estimate: the promenade is closed to traffic, so the road loops inland; includes parking.
  - placeId: kismet-lokantasi
    visitMinutes: 60
    leg:
      minutes: 18
      meters: 8500
      reason: >-
        Published: 12 km from Bodrum town to Yahşi beach, less about 3.5 km from the town to Konacık; village roads for the first 3 km.
  - placeId: bitez-beach
    visitMinutes: 135
    leg:
      minutes: 12
      meters: 4000
      reason: >-
        Editorial estimate: village streets down to the shore; includes parking behind the hotels.
