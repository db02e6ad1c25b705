category: beach
areaId: gundogan
lat: 37.1311
lon: 27.3459
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json (shoreline geometry). Shore at the head of the bay.
coordinateLicense: open
name:
  en: Gündoğan Beach
  de: Strand von Gündoğan
  tr: Gündoğan Plajı
  ru: Пляж Гюндоган
  zh-Hans: 京多安海滩
aliases: [Farilya]
description:
  en: >-
    One of the widest beaches on the north coast sits at the head of a broad bay, below hills of pines and holiday villas. Gündoğan is still a working fishing town, and its regulars are families who return every summer, so evenings are low-key. You will see its old name, Farilya, on streets and restaurants.
  de: >-
    Einer der breitesten Strände der Nordküste liegt am Ende einer weiten Bucht, unter Hängen mit Kiefern und Ferienvillen. Gündoğan ist noch immer ein Fischerort, und die Stammgäste sind Familien, die jeden Sommer wiederkommen; die Abende verlaufen entsprechend ruhig. Den alten Namen Farilya lesen Sie an Straßen und Restaurants.
  tr: >-
    Kuzey kıyısının en geniş plajlarından biri, çamlar ve yazlık villalarla kaplı tepelerin altında, geniş bir koyun dibindedir. Gündoğan’da balıkçılık hâlâ sürer; müdavimleri her yaz gelen aileler olduğundan akşamlar sakin geçer. Eski adı Farilya’yı sokak ve restoran tabelalarında görürsünüz.
  ru: >-
    Один из самых широких пляжей северного побережья лежит в глубине просторной бухты, под холмами с соснами и дачными виллами. Гюндоган остаётся рыбацким городком, а его завсегдатаи — семьи, которые возвращаются каждое лето, поэтому вечера здесь тихие. Старое название, Фарилья, встречается в именах улиц и ресторанов.
  zh-Hans: >-
    这是北岸最宽的海滩之一，位于开阔海湾的尽头，背后山坡上是松林和度假别墅。京多安至今仍是渔业小镇，常客是每年夏天都回来的家庭，所以夜晚很平静。街道和餐厅的名字里常能见到它的旧称Farilya。
sourceIds: [travel-planner-gundogan, peninsula-travel-guide-gundogan, visitbodrum-gundogan]
lastChecked: 2027-01-11
pictures: [gundogan-beach]
defaultVisitMinutes: 120
facilities:
  - type: shade
    verified: true
    sourceId: travel-planner-gundogan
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
        The sand is coarse with some gravel, and sunbathing jetties line the sides of the bay. The free public sections have umbrellas but no sunbeds, so bring a towel or chair. A steady summer breeze brings out windsurfers. The public beach had a Blue Flag in 2025, when its service season was June to September.
      de: >-
        Der Sand ist grob und etwas kiesig, an den Seiten der Bucht liegen Badestege. Die kostenlosen öffentlichen Abschnitte haben Schirme, aber keine Liegen; bringen Sie Handtuch oder Stuhl mit. Die stetige Sommerbrise lockt Windsurfer aufs Wasser. Der öffentliche Strand trug 2025 die Blaue Flagge, Saison war von Juni bis September.
      tr: >-
        Kum iri tanelidir, yer yer çakıllıdır; koyun iki yanında güneşlenme iskeleleri sıralanır. Ücretsiz halk plajlarında şemsiye var, şezlong yoktur; havlu ya da sandalye getirin. Yazın sürekli esen rüzgâr sörfçüleri çeker. Halk plajı 2025’te Mavi Bayraklıydı ve hazirandan eylül sonuna kadar hizmet verdi.
      ru: >-
        Песок крупный, с примесью гравия; по сторонам бухты тянутся пирсы для загара. На бесплатных общественных участках есть зонты, но нет шезлонгов, так что возьмите полотенце или стул. Ровный летний бриз привлекает виндсёрферов. В 2025 году общественный пляж имел Голубой флаг и обслуживался с июня по сентябрь.
      zh-Hans: >-
        沙粒较粗，夹有少量砾石，海湾两侧排列着可晒太阳的栈桥。免费公共区有遮阳伞但没有躺椅，请自带浴巾或椅子。夏季稳定的海风吸引着帆板玩家。公共海滩2025年获蓝旗认证，当年服务期为6月至9月。
    sourceIds: [travel-planner-gundogan, peninsula-guide-gundogan, peninsula-travel-guide-gundogan, mybodrum-blue-flag]
