category: nightlife
areaId: gumbet
lat: 37.0337
lon: 27.4035
coordinateSource: >-
  Google Places export ChIJtZF5TEBsvhQRVgr_3kQko1M, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json; anchor. Position of Posh Club, as a point on the street.
coordinateLicense: unlicensed
name:
  en: Gümbet Bar Street
  de: Barstraße von Gümbet
  tr: Gümbet Barlar Sokağı
  ru: Улица баров в Гюмбете
  zh-Hans: 古姆贝特酒吧街
description:
  en: >-
    Gümbet’s big clubs stand together on this street, where Turkish pop stars appear in summer before a young crowd. The season starts around May. In summer, minibuses run late into the night for the five-minute ride back to Bodrum.
  de: >-
    An dieser Straße reihen sich Gümbets große Clubs, in denen im Sommer türkische Popstars vor jungem Publikum auftreten. Die Saison beginnt etwa im Mai. Im Sommer fahren die Minibusse bis spät in die Nacht in fünf Minuten zurück nach Bodrum.
  tr: >-
    Gümbet’in büyük kulüplerinin toplandığı bu sokakta yazın pop yıldızları genç bir kalabalığa sahne alır. Sezon mayıs dolaylarında açılır. Bodrum’a beş dakikada dönen dolmuşlar yazın gece geç saatlere kadar çalışır.
  ru: >-
    На этой улице собраны большие клубы Гюмбета, где летом перед молодой публикой выступают турецкие поп-звёзды. Сезон начинается примерно в мае. Летом маршрутки ходят до поздней ночи, и до Бодрума всего пять минут.
  zh-Hans: >-
    古姆贝特的大型夜店集中在这条街上，夏季有土耳其流行歌星登台，观众以年轻人为主。旺季约从5月开始。夏季小巴运营至深夜，五分钟即可回到博德鲁姆。
sourceIds: [haberler-gumbet-bar-street, yerini-ayir-nightlife, dieturkei-bodrum-surroundings]
lastChecked: 2027-01-11
pictures: [nightlife-street]
defaultVisitMinutes: 150
