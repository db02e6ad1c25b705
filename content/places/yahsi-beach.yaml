category: beach
areaId: ortakent-yahsi
lat: 37.0194
lon: 27.3413
coordinateSource: >-
  Google Places export ChIJUQN2bBVyvhQROyp0NzOXui8, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Yahşi Beach
  de: Yahşi-Strand
  tr: Yahşi Plajı
  ru: Пляж Яхши
  zh-Hans: 亚赫希海滩
aliases: [Ortakent Beach, Ortakent Plajı, Yahşi Yalısı]
description:
  en: >-
    At 2 to 3 km, Yahşi is one of the longest beaches on the peninsula, lying at the foot of a valley of citrus gardens below Ortakent. A traffic-free promenade of hotels and restaurants follows the shore, and the mood is roomier and more family-minded than at Bitez. Windsurfers arrive for the afternoon breeze.
  de: >-
    Mit 2 bis 3 km ist Yahşi einer der längsten Strände der Halbinsel; er liegt unterhalb von Ortakent am Ende eines Tals voller Zitrusgärten. Eine autofreie Promenade mit Hotels und Restaurants säumt das Ufer, und es geht weitläufiger und familiärer zu als in Bitez. Windsurfer kommen zur Nachmittagsbrise.
  tr: >-
    2–3 km uzunluğundaki Yahşi, yarımadanın en uzun plajlarından biridir ve Ortakent’in altında, narenciye bahçeleriyle kaplı bir vadinin ucunda yer alır. Kıyı boyunca otel ve restoranların dizildiği, trafiğe kapalı bir yol uzanır; ortam Bitez’e göre daha ferah ve ailelere daha uygundur. Rüzgâr sörfçüleri öğleden sonra esintisi için gelir.
  ru: >-
    Яхши — один из самых длинных пляжей полуострова: он тянется на 2–3 км у выхода из долины цитрусовых садов ниже Ортакента. Вдоль берега идёт пешеходная набережная с отелями и ресторанами; здесь просторнее и больше семей, чем в Битезе. Виндсёрферы приезжают к послеполуденному бризу.
  zh-Hans: >-
    亚赫希海滩长2至3公里，是半岛上最长的海滩之一，位于奥塔肯特下方一条遍布柑橘园的山谷尽头。沿岸是酒店和餐厅相连的步行道，与比泰兹相比更宽敞，也更有家庭氛围。帆板玩家会赶在午后起风时前来。
sourceIds: [bodrumsseiten-ortakent, bodrumurlaub-yahsi, zafer-yahsi, surf-spot-guide]
lastChecked: 2027-01-11
pictures: [yahsi-beach]
defaultVisitMinutes: 150
facilities:
  - type: sunbeds
    verified: true
    sourceId: discover-turkey-peninsula
  - type: shade
    verified: true
    sourceId: zafer-yahsi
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
        Pebbles are mixed into the sand, so water shoes help. The sea is clean and noticeably colder than in most other bays, and the afternoon wind reaches 15–20 knots. Loungers cover most of the shore in summer; the eastern end is quieter. In 2025 the Blue Flag public section was serviced from June to September.
      de: >-
        Der Sand ist mit Kieseln durchsetzt, Badeschuhe helfen. Das Meer ist sauber und spürbar kälter als in den meisten anderen Buchten, der Nachmittagswind erreicht 15–20 Knoten. Im Sommer bedecken Liegen fast das ganze Ufer; am Ostende ist es ruhiger. 2025 wurde der öffentliche Abschnitt mit Blauer Flagge von Juni bis September bewirtschaftet.
      tr: >-
        Kum çakılla karışıktır, deniz ayakkabısı işe yarar. Deniz temizdir ve çoğu koya göre belirgin biçimde soğuktur; öğleden sonra rüzgâr 15–20 knota ulaşır. Yazın kıyının büyük bölümü şezlonglarla kaplanır; doğu ucu daha sakindir. Mavi Bayraklı halk plajı 2025’te hazirandan eylül sonuna kadar hizmet verdi.
      ru: >-
        Песок перемешан с галькой, пригодится обувь для купания. Море чистое и заметно холоднее, чем в большинстве других бухт, а ветер после полудня достигает 15–20 узлов. Летом почти весь берег занят шезлонгами; у восточного края спокойнее. В 2025 году общественный участок с Голубым флагом обслуживался с июня по сентябрь.
      zh-Hans: >-
        沙中夹有卵石，穿涉水鞋会更舒服。海水干净，明显比多数海湾凉，午后风速可达15至20节。夏季岸边大部分摆满躺椅，东端较安静。2025年，获蓝旗认证的公共海滩区于6月至9月提供服务。
    sourceIds: [rebeltakipte-yahsi, discover-turkey-peninsula, surf-spot-guide, mybodrum-blue-flag]
