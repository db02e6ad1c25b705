category: beach
areaId: turgutreis
lat: 37.0106
lon: 27.2553
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json (shoreline geometry). Point on the long shore north of the marina.
coordinateLicense: open
name:
  en: Turgutreis Beach
  de: Strand von Turgutreis
  tr: Turgutreis Plajı
  ru: Пляж Тургутрейс
  zh-Hans: 图尔古特雷斯海滩
description:
  en: >-
    The peninsula’s second town has several kilometres of sandy shore, facing west towards a dozen or so islets. It draws mostly families and couples, with shops and cafés close at hand. Stay for the evening, as Turgutreis is known above all for its sunsets.
  de: >-
    Die zweitgrößte Stadt der Halbinsel hat mehrere Kilometer Sandufer, das nach Westen auf rund ein Dutzend Inselchen blickt. Es kommen vor allem Familien und Paare; Geschäfte und Cafés liegen ganz in der Nähe. Bleiben Sie bis zum Abend, denn Turgutreis ist vor allem für seine Sonnenuntergänge bekannt.
  tr: >-
    Yarımadanın ikinci büyük yerleşiminde, batıdaki bir düzine kadar adacığa bakan birkaç kilometrelik kumsal vardır. Daha çok aileler ve çiftler gelir; dükkânlar ve kafeler hemen yakındadır. Akşama kadar kalın, çünkü Turgutreis en çok gün batımlarıyla tanınır.
  ru: >-
    У второго по величине города полуострова несколько километров песчаного берега, обращённого на запад, к дюжине островков. Здесь отдыхают в основном семьи и пары, магазины и кафе совсем рядом. Останьтесь до вечера: Тургутрейс известен прежде всего закатами.
  zh-Hans: >-
    半岛第二大城镇拥有数公里长的沙岸，向西正对十来座小岛。游客多为家庭和情侣，商店和咖啡馆近在咫尺。不妨待到傍晚，图尔古特雷斯最出名的就是日落。
sourceIds: [discover-turkey-peninsula, hurriyet-de-turgutreis]
lastChecked: 2027-01-11
pictures: [turgutreis-beach]
defaultVisitMinutes: 120
facilities:
  - type: accessibleEntry
    verified: true
    sourceId: egepostasi-accessible-beaches
  - type: shade
    verified: false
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
        Winds and currents off this coast can be strong and hard to predict, so it is no place to learn windsurfing. Günbatımı public beach, beyond the harbour and Sabancı Park, is nearest the centre and has municipal umbrellas. Services at the town’s Blue Flag public beach ran from 1 June to 30 September in 2025.
      de: >-
        Wind und Strömung können vor dieser Küste stark und schwer berechenbar sein; zum Windsurfenlernen taugt sie nicht. Dem Zentrum am nächsten liegt der öffentliche Strand Günbatımı hinter Hafen und Sabancı-Park, mit städtischen Sonnenschirmen. Der öffentliche Strand mit Blauer Flagge wurde 2025 vom 1. Juni bis 30. September bewirtschaftet.
      tr: >-
        Bu kıyıda rüzgâr ve akıntılar güçlü ve öngörülmez olabilir; rüzgâr sörfü öğrenmek için uygun değildir. Limanın ve Sabancı Parkı’nın ilerisindeki Günbatımı Halk Plajı merkeze en yakın olanıdır ve belediye şemsiyeleri vardır. Mavi Bayraklı halk plajında hizmetler 2025’te 1 Haziran–30 Eylül arasında verildi.
      ru: >-
        Ветер и течения у этого берега бывают сильными и непредсказуемыми, так что учиться виндсёрфингу здесь не стоит. Ближе всего к центру общественный пляж Гюнбатымы за гаванью и парком Сабанджи; на нём стоят муниципальные зонты. В 2025 году городской пляж с Голубым флагом обслуживался с 1 июня по 30 сентября.
      zh-Hans: >-
        这段海岸的风和水流可能很强且难以预测，不适合初学帆板。过了港口和萨班哲公园的Günbatımı公共海滩离镇中心最近，设有市政遮阳伞。镇上的蓝旗公共海滩2025年的服务期为6月1日至9月30日。
    sourceIds: [geziotel-turgutreis, hurriyet-de-turgutreis, 45haber-public-beaches, mybodrum-blue-flag]
