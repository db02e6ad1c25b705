category: bay
areaId: turgutreis
lat: 37.0046
lon: 27.2156
coordinateSource: >-
  pleiades.stoa.org/places/599695. Island centre, not a specific cove.
coordinateLicense: open
name:
  en: Çatal Island
  de: Insel Çatal
  tr: Çatal Ada
  ru: Остров Чатал
  zh-Hans: 恰塔尔岛
aliases: [Çatalada, Çatal Adası, Fork Island]
description:
  en: >-
    The uninhabited “Fork Island” raises its conical hills about 3 km off Turgutreis, with a low neck of land between them. Swimmers and divers come for the clear water. Finds from the seabed around the neighbouring islets are displayed in Bodrum’s museum.
  de: >-
    Die unbewohnte „Gabelinsel“ ragt mit ihren Kegelhügeln rund 3 km vor Turgutreis aus dem Meer, dazwischen liegt eine flache Landenge. Schwimmer und Taucher kommen wegen des klaren Wassers. Funde vom Meeresgrund bei den Nachbarinselchen sind im Museum von Bodrum ausgestellt.
  tr: >-
    Issız Çatal Ada, alçak bir kıstakla birbirine bağlanan koni biçimli tepeleriyle Turgutreis’in yaklaşık 3 km açığında yükselir. Yüzücüler ve dalgıçlar berrak suyu için gelir. Komşu adacıkların çevresinde deniz dibinden çıkarılan buluntular Bodrum’daki müzede sergilenir.
  ru: >-
    Необитаемый «остров-вилка» лежит примерно в 3 км от Тургутрейса; его конические холмы соединяет низкий перешеек. Пловцов и дайверов привлекает прозрачная вода. Находки со дна у соседних островков выставлены в музее Бодрума.
  zh-Hans: >-
    这座无人居住的“叉子岛”距图尔古特雷斯约3公里，岛上的锥形山丘由一道低矮的地峡相连。游泳和潜水的人为清澈的海水而来。邻近小岛周围海底出水的文物陈列在博德鲁姆的博物馆中。
sourceIds: [esys-catal-island, coastguidetr-catal-island]
lastChecked: 2027-01-11
pictures: [catal-island]
defaultVisitMinutes: 90
isBoatOnly: true
guidance:
  - kind: beach
    text:
      en: >-
        The beach between the hills is coarse shingle, and the sandy bottom turns rocky close to shore. Wind blows steadily across the neck, and a strong breeze brings swell. Currents are strong around the islets to the south, so stay within the bay.
      de: >-
        Der Strand zwischen den Hügeln besteht aus grobem Kies, der Sandgrund wird zum Ufer hin felsig. Über die Landenge weht stetiger Wind, und bei starker Brise kommt Schwell auf. Bei den Inselchen im Süden herrscht starke Strömung; bleiben Sie daher in der Bucht.
      tr: >-
        Tepelerin arasındaki plaj iri çakıllıdır; kumlu dip kıyıya yaklaştıkça kayalık olur. Kıstağın üzerinden sürekli rüzgâr eser, sertleşince solugan yapar. Güneydeki adacıkların çevresinde akıntı güçlüdür; koyun içinde kalın.
      ru: >-
        Пляж между холмами из крупной гальки, а песчаное дно у берега становится каменистым. Через перешеек постоянно дует ветер, и при сильном бризе поднимается зыбь. У островков к югу сильное течение, поэтому не выплывайте из бухты.
      zh-Hans: >-
        山丘之间的海滩为粗砾石，沙质海底在近岸处变为岩石。地峡上持续有风，风大时会起涌浪。南侧小岛周围水流很强，请不要游出海湾。
    sourceIds: [esys-catal-island, coastguidetr-catal-island]
  - kind: transport
    text:
      en: >-
        The island can be reached only by boat. Excursion boats anchor here daily in season, and diving trips leave from Turgutreis, which is also the place to buy supplies. Unmarked reefs and shallows lie to the north and south-east, so skippers should not approach at night.
      de: >-
        Die Insel ist nur per Boot erreichbar. In der Saison ankern hier täglich Ausflugsboote; Tauchfahrten starten in Turgutreis, wo Sie auch Proviant kaufen. Im Norden und Südosten liegen unmarkierte Riffe und Untiefen, nachts sollte man die Insel daher nicht ansteuern.
      tr: >-
        Adaya yalnızca tekneyle ulaşılır. Sezonda gezi tekneleri her gün burada demirler; dalış turları Turgutreis’ten kalkar, erzak da oradan alınır. Kuzeyde ve güneydoğuda işaretsiz resif ve sığlıklar bulunduğundan gece yaklaşılmamalıdır.
      ru: >-
        На остров можно попасть только на лодке. В сезон здесь ежедневно встают на якорь экскурсионные суда, а дайв-туры отправляются из Тургутрейса; там же стоит купить припасы. К северу и юго-востоку лежат необозначенные рифы и мели, поэтому ночью подходить не следует.
      zh-Hans: >-
        该岛只能乘船抵达。旺季每天都有观光船在此停泊，潜水团从图尔古特雷斯出发，补给也应在那里购买。岛的北侧和东南侧有未设标志的礁石和浅滩，夜间不宜驾船靠近。
    sourceIds: [esys-catal-island, coastguidetr-catal-island]
