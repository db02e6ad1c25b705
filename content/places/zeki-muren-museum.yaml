category: ancientSite
areaId: bodrum-town
lat: 37.0303
lon: 27.4397
coordinateSource: >-
  Google Places export ChIJBQsjnm5svhQRJz_yDJJmtw0, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json. Within 10 m of the Ministry of Culture portal position.
coordinateLicense: unlicensed
name:
  en: Zeki Müren Arts Museum
  de: Zeki-Müren-Kunstmuseum
  tr: Zeki Müren Sanat Müzesi
  ru: Дом-музей Зеки Мюрена
  zh-Hans: 泽基·穆伦艺术博物馆
description:
  en: >-
    Zeki Müren, the great star of Turkish classical song, settled in Bodrum in 1980, and his house became a museum in 2000. His recordings play as you pass his stage costumes, his platform boots and his drawings. His car still stands in the garden beside a bronze statue.
  de: >-
    Zeki Müren, der große Star des klassischen türkischen Gesangs, ließ sich 1980 in Bodrum nieder; seit 2000 ist sein Haus ein Museum. Zu seinen Aufnahmen gehen Sie an Bühnenkostümen, Plateaustiefeln und Zeichnungen vorbei. Sein Auto steht noch im Garten neben einer Bronzestatue.
  tr: >-
    Türk sanat müziğinin Sanat Güneşi Zeki Müren 1980’de Bodrum’a yerleşti; evi 2000’de müze oldu. Sahne kostümlerini, apartman topuklu çizmelerini ve desenlerini şarkıları eşliğinde gezersiniz. Otomobili hâlâ bahçede, bronz heykelinin yanındadır.
  ru: >-
    Зеки Мюрен, звезда классической турецкой песни, поселился в Бодруме в 1980 году, а в 2000-м его дом стал музеем. Под его записи вы осмотрите сценические костюмы, сапоги на платформе и рисунки. В саду рядом с бронзовой статуей по-прежнему стоит его автомобиль.
  zh-Hans: >-
    土耳其古典歌曲巨星泽基·穆伦于1980年定居博德鲁姆，他的故居在2000年辟为博物馆。伴着他的歌声，可以看到他的舞台服装、厚底靴和画作。他的汽车至今仍停在花园里的铜像旁。
sourceIds: [enjoy-bodrum-zeki-muren, enjoy-bodrum-zeki-muren-overview, ulusal-zeki-muren, naifce-zeki-muren]
lastChecked: 2027-01-11
pictures: [zeki-muren-museum]
defaultVisitMinutes: 45
isIndoor: true
phone: '+90 252 313 19 39'
hoursText:
  en: >-
    Closed on Mondays (2014). Undated guides differ on the hours: 10:00–19:00 from April to September and 08:30–17:30 in winter, or 09:00–12:00 and 13:00–17:00.
  de: >-
    Montags geschlossen (2014). Undatierte Reiseführer nennen verschiedene Zeiten: April bis September 10:00–19:00 Uhr und im Winter 08:30–17:30 Uhr, oder 09:00–12:00 und 13:00–17:00 Uhr.
  tr: >-
    Pazartesi kapalı (2014). Tarihsiz rehberler farklı saatler verir: nisan–eylül arası 10:00–19:00, kışın 08:30–17:30 ya da 09:00–12:00 ve 13:00–17:00.
  ru: >-
    Понедельник — выходной (2014). Путеводители без даты приводят разные часы: с апреля по сентябрь 10:00–19:00 и зимой 08:30–17:30 либо 09:00–12:00 и 13:00–17:00.
  zh-Hans: >-
    周一闭馆（2014年）。未注明日期的指南说法不一：一说4月至9月 10:00–19:00、冬季 08:30–17:30；一说 09:00–12:00 和 13:00–17:00。
priceText:
  en: >-
    Entry was charged in 2014; the current price is unknown.
  de: >-
    2014 war der Eintritt kostenpflichtig; der aktuelle Preis ist nicht bekannt.
  tr: >-
    2014’te giriş ücretliydi; güncel fiyat bilinmiyor.
  ru: >-
    В 2014 году вход был платным; актуальная цена неизвестна.
  zh-Hans: >-
    2014年需购票入内，现行票价不详。
openingHours:
  sourceId: naifce-zeki-muren
  closedWeekdays: [monday]
guidance:
  - kind: transport
    text:
      en: >-
        Follow Cumhuriyet Caddesi, the bar street, to its far end in Kumbahçe. The house is at Zeki Müren Caddesi 11.
      de: >-
        Folgen Sie der Barstraße Cumhuriyet Caddesi bis zu ihrem Ende in Kumbahçe. Das Haus steht in der Zeki Müren Caddesi 11.
      tr: >-
        Barlar sokağı olarak bilinen Cumhuriyet Caddesi’ni Kumbahçe’deki ucuna kadar izleyin. Ev, Zeki Müren Caddesi No: 11’dedir.
      ru: >-
        Пройдите улицу баров Джумхуриет до конца, в квартал Кумбахче. Адрес: Zeki Müren Caddesi, 11.
      zh-Hans: >-
        沿酒吧街 Cumhuriyet Caddesi 走到库姆巴赫切一端的尽头，故居位于 Zeki Müren Caddesi 11号。
    sourceIds: [enjoy-bodrum-zeki-muren]
