category: bay
areaId: golturkbuku
lat: 37.1178
lon: 27.4129
coordinateSource: >-
  Google Places export ChIJ4UVXlQtvvhQRs_dHoZpAJN0, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Paradise Bay
  de: Paradiesbucht
  tr: Cennet Koyu
  ru: Райская бухта
  zh-Hans: 天堂湾
aliases: [Cennet Bay, Ilıca Bükü]
description:
  en: >-
    Locals call the long, pine-wooded inlet of Ilıca Bükü, between Göltürkbükü and Torba, “Paradise Bay”. Boat crews and campers come for the quiet between forest and sea. Fires and fish farms have left their mark, and luxury resorts now occupy part of the shore.
  de: >-
    „Paradiesbucht“ nennen die Einheimischen die lange, von Kiefern bewaldete Bucht Ilıca Bükü zwischen Göltürkbükü und Torba. Bootscrews und Camper kommen wegen der Stille zwischen Wald und Meer. Brände und Fischfarmen haben Spuren hinterlassen, und einen Teil des Ufers nehmen inzwischen Luxusresorts ein.
  tr: >-
    Bodrumlular, Göltürkbükü ile Torba arasında uzanan çamlarla çevrili Ilıca Bükü’ne Cennet Koyu der. Tekneciler ve kampçılar ormanla deniz arasındaki sessizlik için gelir. Yangınlar ve balık çiftlikleri iz bırakmıştır; kıyının bir bölümünde artık lüks tatil tesisleri vardır.
  ru: >-
    Райской бухтой местные жители называют длинный, поросший соснами залив Ылыджа-Бюкю между Гёльтюркбюкю и Торбой. Яхтсмены и туристы с палатками приезжают ради тишины между лесом и морем. Пожары и рыбные фермы оставили здесь след, а часть берега теперь занимают дорогие курортные отели.
  zh-Hans: >-
    当地人把格尔图尔克布库与托尔巴之间松林环抱的狭长海湾Ilıca Bükü称为“天堂湾”。驾船者和露营者为森林与大海之间的清静而来。山火和养鱼场留下了痕迹，如今部分海岸也已被豪华度假村占据。
sourceIds: [bodrumdergi-cennet, scribd-turkish-waters-pilot, loff-mandarin-oriental]
lastChecked: 2027-01-11
pictures: [paradise-bay]
defaultVisitMinutes: 90
guidance:
  - kind: beach
    text:
      en: >-
        Outside the hotels, do not count on toilets, showers or anywhere to buy drinking water; the nearest are in Göltürkbükü. The water at the anchorages is clear and deep. Day boats can fill them for a few hours, then leave by evening.
      de: >-
        Außerhalb der Hotels sollten Sie weder mit Toiletten oder Duschen noch mit einem Trinkwasserverkauf rechnen; das Nächste finden Sie in Göltürkbükü. An den Ankerplätzen ist das Wasser klar und tief. Ausflugsboote können sie für einige Stunden füllen und sind abends wieder fort.
      tr: >-
        Oteller dışında tuvalet, duş ya da içme suyu alacak bir yer bulmayı beklemeyin; en yakını Göltürkbükü’ndedir. Demir yerlerinde su berrak ve derindir. Günlük tekneler buraları birkaç saatliğine doldurabilir, akşama doğru ayrılırlar.
      ru: >-
        За пределами отелей не рассчитывайте на туалеты, душ и продажу питьевой воды: ближайшие — в Гёльтюркбюкю. На якорных стоянках вода прозрачная и глубокая. Прогулочные лодки могут заполнить их на несколько часов, но к вечеру уходят.
      zh-Hans: >-
        酒店以外不要指望有厕所、淋浴或出售饮用水的地方，最近的都在格尔图尔克布库。锚地的海水清澈且深。一日游船可能会把锚地占满几个小时，傍晚前离开。
    sourceIds: [bodrumdergi-cennet, rumbalotte-ilica-buku]
  - kind: transport
    text:
      en: >-
        The bay is about 3 km from Göltürkbükü. Come by car or by boat.
      de: >-
        Die Bucht liegt rund 3 km von Göltürkbükü entfernt. Kommen Sie mit dem Auto oder dem Boot.
      tr: >-
        Koy, Göltürkbükü’ne yaklaşık 3 km uzaklıktadır. Özel araçla ya da tekneyle gelin.
      ru: >-
        Бухта находится примерно в 3 км от Гёльтюркбюкю. Добирайтесь на машине или на лодке.
      zh-Hans: >-
        海湾距格尔图尔克布库约3公里，可自驾或乘船前往。
    sourceIds: [bodrumdergi-cennet]
