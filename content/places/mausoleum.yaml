category: ancientSite
areaId: bodrum-town
lat: 37.0378
lon: 27.4242
coordinateSource: >-
  pleiades.stoa.org/places/461581651
coordinateLicense: open
name:
  en: Mausoleum at Halicarnassus
  de: Mausoleum von Halikarnassos
  tr: Halikarnas Mozolesi
  ru: Мавзолей в Галикарнасе
  zh-Hans: 摩索拉斯陵墓
aliases: [Mausoleion, Tomb of Mausolus, Mausoleion Anıt Müzesi, Галикарнасский мавзолей, 哈利卡纳苏斯陵墓]
description:
  en: >-
    The tomb that Artemisia completed for Mausolus after his death in 353 BC was one of the Seven Wonders of the World and gave every later mausoleum its name. An earthquake brought it down, the knights took its stone for their castle, and the best sculpture is in the British Museum. What remains is a foundation pit, a stairway and broken columns, so see the model in the exhibition hall first.
  de: >-
    Das Grabmal, das Artemisia für den 353 v. Chr. gestorbenen Mausolos vollendete, zählte zu den sieben Weltwundern und gab allen späteren Mausoleen den Namen. Ein Erdbeben brachte es zum Einsturz, die Ritter holten die Steine für ihre Burg, und die besten Skulpturen stehen im British Museum. Geblieben sind die Fundamentgrube, eine Treppe und Säulenreste; sehen Sie sich daher zuerst das Modell in der Ausstellungshalle an.
  tr: >-
    Artemisia’nın MÖ 353’te ölen Mausolos için tamamlattığı anıt mezar, Dünyanın Yedi Harikası’ndan biriydi ve “mozole” sözcüğü ondan gelir. Depremde yıkıldı, taşlarını şövalyeler kalede kullandı; en iyi heykelleri bugün British Museum’dadır. Geriye temel çukuru, bir merdiven ve kırık sütunlar kaldığından önce sergi salonundaki maketi görün.
  ru: >-
    Гробница, которую Артемисия достроила для Мавсола, умершего в 353 году до н. э., была одним из семи чудес света и дала имя всем мавзолеям. Её разрушило землетрясение, камень рыцари забрали для замка, а лучшие скульптуры хранятся в Британском музее. Остались котлован фундамента, лестница и обломки колонн, поэтому сначала посмотрите макет в выставочном зале.
  zh-Hans: >-
    摩索拉斯于公元前353年去世后，阿尔特米西亚为他建成了这座陵墓；它是世界七大奇迹之一，西方语言中的“陵墓”一词便源于此。陵墓毁于地震，石料被骑士团拿去修建城堡，最精美的雕塑现藏于大英博物馆。如今只剩基坑、一段阶梯和残柱，建议先到展厅看看复原模型。
sourceIds:
  [
    cekiste-mausoleum,
    rotasenin-mausoleum,
    holidaytravel-mausoleum,
    holidaystobodrum-mausoleum-earlier,
    ktb-bodrum-museums,
  ]
lastChecked: 2027-01-11
pictures: [mausoleum]
defaultVisitMinutes: 40
phone: '+90 252 316 12 19'
hoursText:
  en: >-
    08:30–17:00 and closed on Mondays in 2016. An undated guide says it opens daily, so check before a Monday visit.
  de: >-
    2016 von 08:30 bis 17:00 Uhr, montags geschlossen. Laut einem undatierten Reiseführer täglich geöffnet; fragen Sie vor einem Besuch am Montag nach.
  tr: >-
    2016’da 08:30–17:00, pazartesi kapalı. Tarihsiz bir rehbere göre her gün açık; pazartesi gidecekseniz önceden sorun.
  ru: >-
    В 2016 году: 08:30–17:00, понедельник — выходной. По данным путеводителя без даты, открыто ежедневно; перед визитом в понедельник уточните.
  zh-Hans: >-
    2016年为 08:30–17:00，周一闭馆。另有未注明日期的指南称每日开放，周一前往请先确认。
priceText:
  en: >-
    Entry was charged in 2016; the current price is unknown.
  de: >-
    2016 war der Eintritt kostenpflichtig; der aktuelle Preis ist nicht bekannt.
  tr: >-
    2016’da giriş ücretliydi; güncel fiyat bilinmiyor.
  ru: >-
    В 2016 году вход был платным; актуальная цена неизвестна.
  zh-Hans: >-
    2016年需购票入内，现行票价不详。
openingHours:
  sourceId: holidaytravel-mausoleum
  closedWeekdays: [monday]
  periods:
    - opens: '08:30'
      closes: '17:00'
      weekdays: [tuesday, wednesday, thursday, friday, saturday, sunday]
guidance:
  - kind: transport
    text:
      en: >-
        The site is in the town centre, about five minutes’ walk inland from the harbour.
      de: >-
        Die Stätte liegt im Stadtzentrum, etwa fünf Gehminuten landeinwärts vom Hafen.
      tr: >-
        Ören yeri kent merkezinde, limandan içeriye doğru yaklaşık beş dakikalık yürüme mesafesindedir.
      ru: >-
        Руины находятся в центре города, примерно в пяти минутах ходьбы от гавани.
      zh-Hans: >-
        遗址位于市中心，从港口向内陆步行约五分钟。
    sourceIds: [rotasenin-mausoleum, holidaytravel-mausoleum]
