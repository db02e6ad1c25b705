category: ancientSite
areaId: bodrum-town
lat: 37.0318
lon: 27.4292
coordinateSource: >-
  Google Places export ChIJYw5gNEJsvhQRcRzUhvXx1Cs, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json. Within 10 m of the Ministry of Culture portal position.
coordinateLicense: unlicensed
name:
  en: Bodrum Castle
  de: Burg von Bodrum
  tr: Bodrum Kalesi
  ru: Замок Святого Петра
  zh-Hans: 博德鲁姆城堡
aliases:
  [
    Castle of St Peter,
    Museum of Underwater Archaeology,
    Sualtı Arkeoloji Müzesi,
    Kastell St. Peter,
    Бодрумский замок,
    Музей подводной археологии,
    水下考古博物馆,
  ]
description:
  en: >-
    The Knights of St John raised this fortress between two bays in the 15th century, partly from the stones of the Mausoleum, and the French, English and German towers still recall their homelands. Since the 1960s it has housed the Museum of Underwater Archaeology, with the Uluburun shipwreck, a wreck laden with glass and the hall of the Carian princess. Allow at least two hours and expect many steps and ramps, with shaded courtyards to rest in.
  de: >-
    Die Johanniter errichteten diese Festung im 15. Jahrhundert zwischen zwei Buchten, teils aus Steinen des Mausoleums; der Französische, der Englische und der Deutsche Turm erinnern an ihre Herkunft. Seit den 1960er-Jahren beherbergt sie das Museum für Unterwasserarchäologie mit dem Schiff von Uluburun, einem mit Glas beladenen Wrack und dem Saal der karischen Prinzessin. Planen Sie mindestens zwei Stunden ein und rechnen Sie mit vielen Stufen und Rampen; schattige Höfe bieten Gelegenheit zur Rast.
  tr: >-
    Saint Jean Şövalyeleri iki koy arasındaki bu kaleyi 15. yüzyılda, kısmen Mozole’nin taşlarıyla inşa etti; Fransız, İngiliz ve Alman kuleleri şövalyelerin yurtlarını hatırlatır. 1960’lardan beri Uluburun batığını, cam batığını ve Karyalı Prenses salonunu barındıran Sualtı Arkeoloji Müzesi buradadır. En az iki saat ayırın; basamak ve rampa çoktur, gölgeli avlularda soluklanabilirsiniz.
  ru: >-
    Рыцари-иоанниты возвели эту крепость между двумя бухтами в XV веке, отчасти из камней Мавзолея; Французская, Английская и Немецкая башни напоминают о том, откуда они были родом. С 1960-х годов здесь работает Музей подводной археологии с Улубурунским кораблём, затонувшим судном с грузом стекла и залом карийской принцессы. Отведите не меньше двух часов: ступеней и пандусов много, а передохнуть можно в тенистых дворах.
  zh-Hans: >-
    15世纪，圣约翰骑士团在两个海湾之间建起这座要塞，部分石料取自摩索拉斯陵墓，法国塔、英国塔和德国塔的名字至今让人想起骑士们的故乡。20世纪60年代起，这里成为水下考古博物馆，可以看到乌鲁布伦沉船、满载玻璃的沉船和卡里亚公主展厅。请至少留出两小时；台阶和坡道很多，可在阴凉的庭院里歇脚。
sourceIds: [travelshelper-castle, sunsearch-castle, turcja-underwater-museum, lets-travel-castle, ktb-bodrum-museums]
lastChecked: 2027-01-11
pictures: [bodrum-castle]
defaultVisitMinutes: 120
phone: '+90 252 316 25 16'
hoursText:
  en: >-
    In 2024: daily 08:30–18:30 from April to October and 08:30–16:30 from November to March, with last tickets 30 minutes earlier. That summer, closing was extended to 22:00. Usually closed until midday on the first day of a religious holiday.
  de: >-
    Stand 2024: täglich, April bis Oktober 08:30–18:30 Uhr, November bis März 08:30–16:30 Uhr; die Kasse schließt 30 Minuten früher. Im Sommer jenes Jahres war bis 22:00 Uhr geöffnet. Am ersten Tag religiöser Feiertage meist bis mittags geschlossen.
  tr: >-
    2024’te: her gün, nisan–ekim arası 08:30–18:30, kasım–mart arası 08:30–16:30; gişe 30 dakika önce kapanır. O yaz kapanış 22:00’ye uzatıldı. Dinî bayramların ilk günü genellikle öğlene kadar kapalıdır.
  ru: >-
    В 2024 году: ежедневно, с апреля по октябрь 08:30–18:30, с ноября по март 08:30–16:30; касса закрывается на 30 минут раньше. Летом того года работу продлили до 22:00. В первый день религиозных праздников обычно закрыто до полудня.
  zh-Hans: >-
    2024年：每日开放，4月至10月 08:30–18:30，11月至次年3月 08:30–16:30，闭馆前30分钟停止售票。当年夏季延长至 22:00。宗教节日首日通常中午才开放。
priceText:
  en: >-
    €23 in May 2024, including the museum and an audio guide. Free with the Aegean Museum Pass.
  de: >-
    23 € im Mai 2024, einschließlich Museum und Audioguide. Mit dem Museumspass Ägäis frei.
  tr: >-
    Mayıs 2024’te müze ve sesli rehber dâhil 23 €. MuseumPass Ege ile ücretsiz.
  ru: >-
    23 € в мае 2024 года, включая музей и аудиогид. По Эгейскому музейному абонементу бесплатно.
  zh-Hans: >-
    2024年5月为23欧元，含博物馆和语音导览。持爱琴海博物馆通票免费。
openingHours:
  sourceId: lets-travel-castle
  periods:
    - opens: '08:30'
      closes: '18:30'
      season:
        start: '04-01'
        end: '10-31'
    - opens: '08:30'
      closes: '16:30'
      season:
        start: '11-01'
        end: '03-31'
facilities:
  - type: toilets
    verified: true
    sourceId: sunsearch-castle
  - type: shade
    verified: true
    sourceId: sunsearch-castle
  - type: parking
    verified: false
guidance:
  - kind: transport
    text:
      en: >-
        The castle stands on the harbour in the town centre, about ten minutes’ walk from the central minibus station by the market. Paid parking is a short walk away.
      de: >-
        Die Burg steht am Hafen im Stadtzentrum, etwa zehn Gehminuten von der zentralen Minibusstation am Markt. Gebührenpflichtige Parkplätze liegen wenige Schritte entfernt.
      tr: >-
        Kale, kent merkezinde limanın yanındadır; pazarın yanındaki Merkez Garaj’dan yürüyerek yaklaşık on dakika sürer. Kısa bir yürüyüş mesafesinde ücretli otopark vardır.
      ru: >-
        Замок стоит у гавани в центре города, примерно в десяти минутах ходьбы от центральной станции маршруток у рынка. Неподалёку есть платные парковки.
      zh-Hans: >-
        城堡位于市中心港口旁，从市场边的中心小巴站步行约十分钟。步行不远处有收费停车场。
    sourceIds: [travelshelper-castle, enjoy-bodrum-bus]
