category: beach
areaId: bitez
lat: 37.028
lon: 27.3756
coordinateSource: >-
  Google Places export ChIJS6IGGndtvhQRmh_4muCldt8, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Bitez Beach
  de: Strand von Bitez
  tr: Bitez Plajı
  ru: Пляж Битез
  zh-Hans: 比泰兹海滩
aliases: [Bitez Yalısı, Ağaçlı]
description:
  en: >-
    Bitez curves for about 2 km around a sandy bay, with a promenade of cafés in front and mandarin groves behind. Families like it because the road runs behind the hotels, away from the sand, and windsurfers of every level come for the breeze. Evenings are much calmer than in neighbouring Gümbet.
  de: >-
    Der Strand von Bitez zieht sich rund 2 km um eine sandige Bucht, vorn eine Promenade mit Cafés, dahinter Mandarinenhaine. Familien schätzen, dass die Straße hinter den Hotels verläuft, fern vom Sand, und Windsurfer jeder Könnensstufe kommen wegen der Brise. Die Abende sind deutlich ruhiger als im benachbarten Gümbet.
  tr: >-
    Bitez, kumluk bir koy boyunca yaklaşık 2 km uzanır; önünde kafelerin sıralandığı yürüyüş yolu, arkasında mandalina bahçeleri vardır. Araç yolu kumsaldan uzakta, otellerin arkasından geçtiği için aileler burayı sever; her seviyeden rüzgâr sörfçüsü de esintisi için gelir. Akşamları komşu Gümbet’e göre çok daha sakindir.
  ru: >-
    Пляж Битез примерно на 2 км огибает песчаную бухту: вдоль него идёт набережная с кафе, а позади растут мандариновые сады. Семьям нравится, что дорога проходит за отелями, в стороне от песка, а виндсёрферы любого уровня приезжают ради бриза. По вечерам здесь гораздо спокойнее, чем в соседнем Гюмбете.
  zh-Hans: >-
    比泰兹海滩沿沙质海湾弯曲延伸约2公里，岸边是咖啡馆林立的步道，后方是橘园。车道从酒店背后绕过，远离沙滩，因此很受家庭欢迎；各种水平的帆板玩家则为海风而来。这里的夜晚比邻近的古姆贝特安静得多。
sourceIds: [salamander-towns, reisen-experten-bitez, gezivalizi-bitez]
lastChecked: 2027-01-11
pictures: [bitez-beach]
defaultVisitMinutes: 150
facilities:
  - type: sunbeds
    verified: true
    sourceId: salamander-towns
  - type: shade
    verified: true
    sourceId: 45haber-public-beaches
  - type: parking
    verified: true
    sourceId: gezivalizi-bitez
  - type: accessibleEntry
    verified: true
    sourceId: egepostasi-accessible-beaches
  - type: showers
    verified: false
  - type: toilets
    verified: false
  - type: lifeguard
    verified: false
guidance:
  - kind: beach
    text:
      en: >-
        The water deepens slowly, which suits children. Swim towards the western end, as the eastern end is very shallow and slightly marshy. Most loungers belong to the cafés and restaurants behind them. The municipal section had a Blue Flag in 2025, with services from 1 June to 30 September.
      de: >-
        Das Wasser wird nur langsam tiefer, was Kindern entgegenkommt. Baden Sie eher im Westen, denn das Ostende ist sehr flach und etwas sumpfig. Die meisten Liegen gehören den Cafés und Restaurants dahinter. Der städtische Abschnitt trug 2025 die Blaue Flagge und wurde vom 1. Juni bis 30. September bewirtschaftet.
      tr: >-
        Deniz yavaş derinleşir, çocuklar için uygundur. Doğu ucu çok sığ ve hafif bataklık olduğundan denize batı tarafından girin. Şezlongların çoğu arkadaki kafe ve restoranlara aittir. Belediye plajı 2025’te Mavi Bayraklıydı ve 1 Haziran–30 Eylül arasında hizmet verdi.
      ru: >-
        Глубина нарастает медленно, что удобно с детьми. Купайтесь ближе к западному краю: у восточного очень мелко и немного заболочено. Большинство шезлонгов принадлежит кафе и ресторанам на берегу. В 2025 году муниципальный участок имел Голубой флаг и обслуживался с 1 июня по 30 сентября.
      zh-Hans: >-
        海水缓缓变深，适合儿童。东端水很浅且略显泥泞，建议在偏西一侧游泳。躺椅大多属于后方的咖啡馆和餐厅。市政海滩区2025年获蓝旗认证，服务期为6月1日至9月30日。
    sourceIds: [gezivalizi-bitez, discover-turkey-peninsula, mybodrum-blue-flag]
