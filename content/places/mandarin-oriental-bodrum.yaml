category: hotel
areaId: golturkbuku
lat: 37.1284
lon: 27.4113
coordinateSource: >-
  Michelin Guide row "Hakkasan Bodrum", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv; anchor. Position of the on-site restaurant Hakkasan Bodrum.
coordinateLicense: unlicensed
name:
  en: Mandarin Oriental, Bodrum
  de: Mandarin Oriental, Bodrum
  tr: Mandarin Oriental, Bodrum
  ru: Mandarin Oriental, Bodrum
  zh-Hans: Mandarin Oriental, Bodrum
aliases: [文华东方]
description:
  en: >-
    A five-star resort spread over 60 hectares of olive and pine hillside at Paradise Bay, with two private sandy beaches. Antonio Citterio designed the rooms. Guests come for the seclusion: Göltürkbükü is five minutes away by car and the airport about 45.
  de: >-
    Ein Fünf-Sterne-Resort auf 60 Hektar Oliven- und Kiefernhang an der Paradiesbucht, mit zwei privaten Sandstränden. Die Zimmer entwarf Antonio Citterio. Die Gäste kommen wegen der Abgeschiedenheit: Göltürkbükü liegt fünf Autominuten entfernt, der Flughafen etwa 45.
  tr: >-
    Cennet Koyu’nda zeytin ve çamlarla kaplı 60 hektarlık yamaca yayılan, iki özel kum plajı olan beş yıldızlı bir tatil köyü. Odaları Antonio Citterio tasarladı. Gözden uzak kalmak isteyenlere uygundur: Göltürkbükü arabayla beş, havalimanı yaklaşık 45 dakika uzaklıktadır.
  ru: >-
    Пятизвёздочный курорт с двумя частными песчаными пляжами занимает 60 гектаров склона с оливами и соснами в Райской бухте. Номера оформил Антонио Читтерио. Подойдёт тем, кто ищет уединения: до Гёльтюркбюкю пять минут на машине, до аэропорта около 45.
  zh-Hans: >-
    这家五星级度假酒店位于天堂湾，占地60公顷，山坡上遍布橄榄树和松树，拥有两处私人沙滩。客房由 Antonio Citterio 设计。适合喜欢清静的客人：驾车到格尔图尔克布库需5分钟，到机场约45分钟。
sourceIds: [verve-mandarin-oriental, bodrum-otel-register, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-beach-resort]
defaultVisitMinutes: 60
phone: '+90 252 311 18 88'
website: https://www.mandarinoriental.com
priceText:
  en: >-
    About US$1,680 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 1.680 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 1.680 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 1680 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为1680美元。价格因日期和房型而异。
