category: hotel
areaId: golturkbuku
lat: 37.1365
lon: 27.3802
coordinateSource: >-
  Google Places export ChIJybTpQuxvvhQRvHMQvLA1YMk, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Maçakızı Hotel
  de: Hotel Maçakızı
  tr: Maçakızı Otel
  ru: Отель Maçakızı
  zh-Hans: Maçakızı 酒店
description:
  en: >-
    The “Queen of Spades” began in 1977 as Ayla Emiroğlu’s guesthouse in Bodrum and moved to Türkbükü in 2000; her son runs it now. Life centres on the beach club, a set of wooden decks over the water. The gardens descend on four levels, so expect many stone steps.
  de: >-
    Die „Pik-Dame“ begann 1977 als Pension von Ayla Emiroğlu in Bodrum und zog 2000 nach Türkbükü; heute führt ihr Sohn das Haus. Mittelpunkt ist der Beachclub mit seinen Holzdecks über dem Wasser. Die Gärten fallen über vier Ebenen ab, rechnen Sie also mit vielen Steinstufen.
  tr: >-
    Maçakızı, 1977’de Ayla Emiroğlu’nun Bodrum’daki pansiyonu olarak açıldı ve 2000’de Türkbükü’ne taşındı; bugün oğlu işletiyor. Hayat, suyun üzerindeki ahşap iskelelerden oluşan plaj kulübünde geçer. Bahçeler dört kat hâlinde indiği için çok sayıda taş basamak vardır.
  ru: >-
    «Пиковая дама» началась в 1977 году с пансиона Айлы Эмироглу в Бодруме, а в 2000-м переехала в Тюркбюкю; теперь отелем управляет её сын. Жизнь сосредоточена в пляжном клубе на деревянных настилах над водой. Сады спускаются четырьмя ярусами, так что каменных ступеней много.
  zh-Hans: >-
    酒店名意为“黑桃皇后”，前身是 Ayla Emiroğlu 于1977年在博德鲁姆开设的客栈，2000年迁至图尔克布库，现由她的儿子经营。活动中心是由水上木平台组成的海滩俱乐部。花园分四层向下延伸，石阶很多。
sourceIds: [macakizi-citizen-femme, macakizi-press, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-hillside-pool]
defaultVisitMinutes: 60
phone: '+90 252 311 24 00'
website: https://www.macakizi.com/
priceText:
  en: >-
    About US$800 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 800 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 800 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 800 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为800美元。价格因日期和房型而异。
