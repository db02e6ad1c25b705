order: 6
title:
  en: The northern bays
  de: Die Buchten im Norden
  tr: Kuzey koyları
  ru: Северные бухты
  zh-Hans: 北岸海湾之旅
description:
  en: >-
    The north coast in one day, from quiet Torba to the superyachts of Yalıkavak. Swim under the pines at Paradise Bay, bringing your own water, then sit down to fish by the shore at Orkide. After a coffee on the jetties of Türkbükü there is time for a long stop on the wide beach at Gündoğan. The roads wind around each headland, so the drives take longer than the map suggests.
  de: >-
    Die Nordküste an einem Tag, vom ruhigen Torba bis zu den Superyachten von Yalıkavak. Baden Sie unter den Kiefern der Paradiesbucht (Trinkwasser mitbringen) und essen Sie danach im Orkide Fisch am Ufer. Nach einem Kaffee auf den Stegen von Türkbükü bleibt Zeit für eine lange Pause am breiten Strand von Gündoğan. Die Straßen winden sich um jede Landzunge, daher dauern die Fahrten länger, als die Karte vermuten lässt.
  tr: >-
    Sakin Torba’dan Yalıkavak’ın süper yatlarına, bir günde kuzey kıyısı. Suyunuzu yanınıza alıp Cennet Koyu’nda çamların altında yüzün, ardından Orkide’de deniz kenarında balık yiyin. Türkbükü’nün iskelelerinde bir kahveden sonra Gündoğan’ın geniş plajında uzun bir molaya vakit kalır. Yollar her burnu dolandığı için yolculuk haritada göründüğünden uzun sürer.
  ru: >-
    Северный берег за один день: от тихой Торбы до суперъяхт Ялыкавака. Искупайтесь под соснами Райской бухты (воду возьмите с собой), а затем пообедайте рыбой у моря в Orkide. После кофе на пирсах Тюркбюкю останется время для долгого отдыха на широком пляже Гюндогана. Дороги огибают каждый мыс, поэтому переезды дольше, чем кажется по карте.
  zh-Hans: >-
    一天走遍北岸，从宁静的托尔巴到超级游艇云集的亚勒卡瓦克。先在天堂湾的松林下游泳（请自带饮用水），再到 Orkide 的海边餐桌吃鱼。在图尔克布库的栈桥上喝过咖啡，还有时间在京多安宽阔的海滩多待一会儿。公路绕着一个个海岬蜿蜒，车程比地图上看起来要长。
picture: route-northern-bays
startAreaId: torba
startTime: '09:30'
mode: drive
stops:
  - placeId: torba-beach
    visitMinutes: 45
  - placeId: paradise-bay
    visitMinutes: 90
    leg:
      minutes: 25
      meters: 14000
      reason: >-
        Published: 20 km from Bodrum town to Türkbükü and 6 km to Torba; the branch to the bay is taken as equal to the rest of the road to Türkbükü.
  - placeId: orkide-balik
    visitMinutes: 80
    leg:
      minutes: 10
      meters: 3000
      reason: >-
        Published: 3 km from Göltürkbükü to the bay; taken at 20 km/h on a side road.
  - placeId: turkbuku-beach
    visitMinutes: 50
    leg:
      minutes: 10
      meters: 3000
      reason: >-
        Editorial estimate: the shore road closes to cars in summer, so the leg includes parking and walking in.
  - placeId: gundogan-beach
    visitMinutes: 100
    leg:
      minutes: 15
      meters: 7000
      reason: >-
        Editorial estimate: the road goes inland around the headland. Published distances from Bodrum town are 20 km and 25 km, plus about 2 km down to the shores.
  - placeId: yalikavak-marina
    visitMinutes: 70
    leg:
      minutes: 20
      meters: 10000
      reason: >-
        Editorial estimate: the road crosses the ridge and rounds Yalıkavak bay; about 10 km at 30 km/h.
