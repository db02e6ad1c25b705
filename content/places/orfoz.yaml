category: restaurant
areaId: bodrum-town
lat: 37.0302
lon: 27.44
coordinateSource: >-
  Michelin Guide row "Orfoz", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Orfoz
  de: Orfoz
  tr: Orfoz
  ru: Orfoz
  zh-Hans: Orfoz
description:
  en: >-
    The Bozçağa brothers’ restaurant in Kumbahçe is for curious seafood eaters: sea snails and lightly smoked eel appear beside the local fish. It is known for its tasting menu, and some of the wines carry the owners’ own label. Book ahead.
  de: >-
    Das Restaurant der Brüder Bozçağa in Kumbahçe ist etwas für Neugierige: Neben heimischem Fisch gibt es Meeresschnecken und mild geräucherten Aal. Bekannt ist es für sein Degustationsmenü, einige Weine tragen das eigene Etikett der Inhaber. Reservieren Sie vorab.
  tr: >-
    Bozçağa kardeşlerin Kumbahçe’deki restoranı yeni tatlara meraklı olanlar içindir: yerel balıkların yanında deniz salyangozu ve hafif tütsülenmiş yılan balığı da çıkar. Tadım menüsüyle tanınır; bazı şaraplar sahiplerinin kendi etiketini taşır. Önceden yer ayırtın.
  ru: >-
    Ресторан братьев Бозчага в Кумбахче понравится тем, кто любит пробовать новое: кроме местной рыбы, здесь подают морских улиток и слегка подкопчённого угря. Он известен дегустационным меню, а часть вин выходит под маркой владельцев. Бронируйте заранее.
  zh-Hans: >-
    Bozçağa 兄弟在库姆巴赫切经营的这家餐厅适合爱尝鲜的海鲜食客：除本地鱼外，还有海螺和轻熏鳗鱼。餐厅以品尝套餐闻名，部分葡萄酒是店主的自有品牌。请提前订位。
sourceIds: [michelin-orfoz, culturetrip-restaurants, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [restaurant-seafront]
defaultVisitMinutes: 120
phone: '+90 544 316 42 85'
website: https://orfoz.net/
hoursText:
  en: >-
    Tuesday to Sunday 18:00–23:00 in 2026. Hours can change with the season.
  de: >-
    Dienstag bis Sonntag 18:00–23:00 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Salıdan pazara 18:00–23:00 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    Со вторника по воскресенье 18:00–23:00, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    周二至周日 18:00–23:00（2026年信息）。营业时间可能随季节调整。
priceText:
  en: >-
    Michelin price band 3 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 3 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 3.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 3 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第3档（共4档，第4档最高）。
openingHours:
  sourceId: sehir-kesif-listings
  closedWeekdays: [monday]
  periods:
    - { opens: '18:00', closes: '23:00' }
