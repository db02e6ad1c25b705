category: bay
areaId: akyarlar
lat: 36.9775
lon: 27.3123
coordinateSource: >-
  sail-friend.club/listings/aspat-cove-achorage/. One sailing guide; the Google pin for the bay’s islet is 410 m away.
coordinateLicense: unlicensed
name:
  en: Aspat Bay
  de: Aspat-Bucht
  tr: Aspat Koyu
  ru: Бухта Аспат
  zh-Hans: 阿斯帕特湾
aliases: [Aspartos]
description:
  en: >-
    A conical hill topped by a ruined lookout castle rises above this former pirate shelter, which Turks know from the folk song Çökertme. Today yachts and day boats anchor here. Stay at sea level, as climbing the hill is reported to be forbidden.
  de: >-
    Über diesem einstigen Piratenunterschlupf, den man in der Türkei aus dem Volkslied Çökertme kennt, erhebt sich ein Kegelberg mit der Ruine einer Wachburg. Heute ankern hier Yachten und Ausflugsboote. Bleiben Sie am Ufer, denn der Aufstieg soll verboten sein.
  tr: >-
    Çökertme türküsünde adı geçen bu eski korsan sığınağının üzerinde, doruğunda gözetleme kalesi kalıntıları bulunan koni biçimli bir tepe yükselir. Bugün koyda yatlar ve günlük tekneler demirler. Tepeye çıkmanın yasak olduğu bildirildiğinden kıyıda kalın.
  ru: >-
    Над бывшим пиратским убежищем, которое в Турции знают по народной песне «Чёкертме», поднимается конический холм с руинами сторожевой крепости. Сегодня здесь бросают якорь яхты и прогулочные лодки. Оставайтесь у воды: подниматься на холм, по имеющимся сведениям, запрещено.
  zh-Hans: >-
    这里曾是海盗的藏身处，土耳其人因民歌《Çökertme》而熟知它；湾上耸立着一座锥形山，山顶有瞭望城堡的遗迹。如今游艇和一日游船在此停泊。据称此山禁止攀登，请留在海边。
sourceIds: [sail-friend-aspat, yatkiralama-aspat, bodrumurlaub-aspat]
lastChecked: 2027-01-11
pictures: [aspat-bay]
defaultVisitMinutes: 90
priceText:
  en: >-
    The beach charges an entrance fee (undated source; amount unknown).
  de: >-
    Der Strand kostet Eintritt (undatierte Quelle; Betrag unbekannt).
  tr: >-
    Plaja giriş ücretlidir (kaynak tarihsiz; tutar bilinmiyor).
  ru: >-
    Вход на пляж платный (источник без даты; сумма неизвестна).
  zh-Hans: >-
    海滩收取入场费（来源未注明日期，金额不详）。
guidance:
  - kind: beach
    text:
      en: >-
        Springs keep the sea cool even in July and August, and the bay is closed to north-westerly winds, so the surface is usually smooth. There are restaurants ashore. Boats from Bodrum fill the bay by day, and the music on shore can be loud in the evening.
      de: >-
        Quellen halten das Meer selbst im Juli und August kühl, und da die Bucht vor Nordwestwinden geschützt ist, bleibt es meist glatt. An Land gibt es Restaurants. Tagsüber füllen Boote aus Bodrum die Bucht, abends kann die Musik am Ufer laut werden.
      tr: >-
        Kaynak suları denizi temmuz ve ağustosta bile serin tutar; koy karayele kapalı olduğundan su genellikle dümdüzdür. Kıyıda restoranlar vardır. Gündüz koy Bodrum’dan gelen teknelerle dolar, akşamları kıyıdaki müzik yüksek olabilir.
      ru: >-
        Из-за родников море прохладное даже в июле и августе, а от северо-западных ветров бухта закрыта, так что вода обычно гладкая. На берегу есть рестораны. Днём бухту заполняют лодки из Бодрума, а вечером на берегу может громко играть музыка.
      zh-Hans: >-
        泉水使海水在7月和8月也保持清凉；海湾不受西北风影响，水面通常很平。岸上有餐厅。白天湾内停满来自博德鲁姆的船只，晚上岸边的音乐可能很吵。
    sourceIds: [yatkiralama-aspat, sail-friend-aspat]
