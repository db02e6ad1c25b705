category: beach
areaId: gumbet
lat: 37.0315
lon: 27.4042
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json (shoreline geometry). Shore point nearest the Nominatim centre of Gümbet.
coordinateLicense: open
name:
  en: Gümbet Beach
  de: Strand von Gümbet
  tr: Gümbet Plajı
  ru: Пляж Гюмбет
  zh-Hans: 古姆贝特海滩
description:
  en: >-
    Hotels and bars line the whole kilometre of sand at Gümbet, the peninsula’s summer party resort. Come for parasailing, water-skiing and company rather than for quiet. The place takes its name from the many domed cisterns built here.
  de: >-
    Hotels und Bars säumen den ganzen Kilometer Sand von Gümbet, dem sommerlichen Partyort der Halbinsel. Hierher kommt man für Parasailing, Wasserski und Gesellschaft, nicht für Ruhe. Seinen Namen hat der Ort von den vielen Kuppelzisternen, die hier gebaut wurden.
  tr: >-
    Yarımadanın yazlık eğlence merkezi Gümbet’te bir kilometrelik kumsal baştan sona otel ve barlarla çevrilidir. Buraya sessizlik için değil, deniz paraşütü, su kayağı ve kalabalık için gelinir. Adını, burada yapılmış çok sayıdaki kubbeli sarnıçtan alır.
  ru: >-
    Отели и бары тянутся вдоль всего километра песка в Гюмбете, главном месте летних вечеринок на полуострове. Сюда едут за парасейлингом, водными лыжами и компанией, а не за тишиной. Название курорту дали многочисленные водосборные цистерны с куполами.
  zh-Hans: >-
    古姆贝特是半岛夏季的派对胜地，一公里长的沙滩旁排满酒店和酒吧。来这里是为了水上拖伞、滑水和热闹，而不是清静。地名源于当地建有的许多圆顶蓄水池。
sourceIds: [tuseta-peninsula, alaturka-gumbet, favorite-travel-gumbet]
lastChecked: 2027-01-11
pictures: [gumbet-beach]
defaultVisitMinutes: 150
facilities:
  - type: sunbeds
    verified: true
    sourceId: favorite-travel-gumbet
  - type: shade
    verified: true
    sourceId: 45haber-public-beaches
  - type: accessibleEntry
    verified: true
    sourceId: egepostasi-accessible-beaches
guidance:
  - kind: beach
    text:
      en: >-
        The seabed shelves gently, which suits children, but jet skis and banana boats work further out. Bars and restaurants usually let you use their loungers as long as you keep ordering. The municipality puts up umbrellas on the public section each season.
      de: >-
        Der Grund fällt sanft ab, was Kindern entgegenkommt, doch weiter draußen fahren Jetskis und Bananenboote. Bars und Restaurants überlassen Ihnen ihre Liegen meist, solange Sie etwas bestellen. Am öffentlichen Abschnitt stellt die Stadt jede Saison Sonnenschirme auf.
      tr: >-
        Deniz yavaş derinleştiği için çocuklara uygundur, ancak açıkta jet ski ve muz botları dolaşır. Bar ve restoranlar, sipariş verdiğiniz sürece şezlonglarını genellikle kullandırır. Belediye her sezon halk plajına şemsiye diker.
      ru: >-
        Дно пологое, что удобно с детьми, но дальше от берега носятся гидроциклы и «бананы». Бары и рестораны обычно разрешают пользоваться шезлонгами, пока вы что-нибудь заказываете. На общественном участке муниципалитет каждый сезон ставит зонты.
      zh-Hans: >-
        海底坡度平缓，适合儿童，但稍远处有水上摩托和香蕉船往来。酒吧和餐厅的躺椅通常只要点单就能使用。市政府每个夏季都会在公共海滩区安装遮阳伞。
    sourceIds: [alaturka-gumbet, favorite-travel-gumbet, 45haber-public-beaches]
