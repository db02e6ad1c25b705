category: ancientSite
areaId: bodrum-town
lat: 37.0348
lon: 27.4318
coordinateSource: >-
  Google Places export ChIJ_1Ko1EFsvhQR3P9pZBJXqZ4, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Bodrum Maritime Museum
  de: Schifffahrtsmuseum Bodrum
  tr: Bodrum Deniz Müzesi
  ru: Морской музей Бодрума
  zh-Hans: 博德鲁姆海事博物馆
aliases: [Bedesten]
description:
  en: >-
    Nearly 50 models of local fishing, sponge and cargo boats tell the story of Bodrum before tourism, in the town’s old market hall. Upstairs are up to 6,000 seashells from around the world. One section keeps the manuscripts and belongings of Cevat Şakir, the writer known as the Fisherman of Halicarnassus.
  de: >-
    Fast 50 Modelle hiesiger Fischer-, Schwammtaucher- und Frachtboote erzählen in der alten Markthalle von Bodrum vor dem Tourismus. Im Obergeschoss sind bis zu 6.000 Muscheln und Schnecken aus aller Welt zu sehen. Eine Abteilung bewahrt Manuskripte und persönliche Dinge von Cevat Şakir, dem als „Fischer von Halikarnassos“ bekannten Schriftsteller.
  tr: >-
    Eski Bedesten’deki 50’ye yakın balıkçı, sünger ve yük teknesi modeli, turizm öncesi Bodrum’u anlatır. Üst katta dünyanın dört yanından 6.000’e yakın deniz kabuğu sergilenir. Bir bölüm, Halikarnas Balıkçısı Cevat Şakir’in el yazmalarına ve eşyalarına ayrılmıştır.
  ru: >-
    Почти 50 моделей местных рыбацких, грузовых судов и лодок ловцов губок рассказывают в здании старого рынка о Бодруме до эпохи туризма. Наверху выставлено до 6000 раковин со всего мира. Отдельный раздел хранит рукописи и вещи писателя Джевата Шакира, известного как Галикарнасский Рыбак.
  zh-Hans: >-
    在昔日的室内市场里，近50件当地渔船、采海绵船和货船的模型讲述着旅游业兴起之前的博德鲁姆。楼上陈列着来自世界各地的近6000枚贝壳。另有专区保存作家杰瓦特·沙基尔的手稿和遗物，他被称为“哈利卡纳苏斯的渔夫”。
sourceIds: [bodrum-municipality-maritime-museum, backtobodrum-maritime-museum, kenthaber-maritime-museum]
lastChecked: 2027-01-11
pictures: [maritime-museum]
defaultVisitMinutes: 45
isIndoor: true
phone: '+90 252 316 33 10'
website: http://www.bodrumdenizmuzesi.org
hoursText:
  en: >-
    10:00–18:00 in 2011. Closed on Mondays (2011 and 2015).
  de: >-
    2011 von 10:00 bis 18:00 Uhr. Montags geschlossen (2011 und 2015).
  tr: >-
    2011’de 10:00–18:00. Pazartesi kapalı (2011 ve 2015).
  ru: >-
    В 2011 году: 10:00–18:00. Понедельник — выходной (2011 и 2015).
  zh-Hans: >-
    2011年为 10:00–18:00。周一闭馆（2011年及2015年）。
openingHours:
  sourceId: kenthaber-maritime-museum
  closedWeekdays: [monday]
  periods:
    - opens: '10:00'
      closes: '18:00'
      weekdays: [tuesday, wednesday, thursday, friday, saturday, sunday]
guidance:
  - kind: transport
    text:
      en: >-
        Walk down the main street from the central minibus station. The museum is opposite the post office, behind large eucalyptus trees.
      de: >-
        Gehen Sie von der zentralen Minibusstation die Hauptstraße hinunter. Das Museum liegt gegenüber der Post hinter großen Eukalyptusbäumen.
      tr: >-
        Merkez Garaj’dan ana cadde boyunca aşağı yürüyün. Müze, PTT’nin karşısında, büyük okaliptüslerin arkasındadır.
      ru: >-
        Спуститесь по главной улице от центральной станции маршруток. Музей стоит напротив почты, за большими эвкалиптами.
      zh-Hans: >-
        从中心小巴站沿主街往下走，博物馆在邮局对面，门前有高大的桉树。
    sourceIds: [backtobodrum-maritime-museum]
