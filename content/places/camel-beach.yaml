category: beach
areaId: ortakent-yahsi
lat: 37.0143
lon: 27.3295
coordinateSource: >-
  Google Places export ChIJY5qz1WlzvhQRrfRdt3rfiIc, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Camel Beach
  de: Camel Beach
  tr: Kargı Plajı
  ru: Пляж Кэмел-Бич
  zh-Hans: 骆驼海滩
aliases: [Kargı Bay, Kargı Koyu, Deve Plajı]
description:
  en: >-
    Kargı Bay, just west of Yahşi, is better known by the nickname it earned from camel rides on the sand. Excursion boats call regularly, so expect a lively beach rather than solitude.
  de: >-
    Die Bucht von Kargı gleich westlich von Yahşi kennt man eher unter dem Spitznamen, den ihr die Kamelritte im Sand eingebracht haben. Ausflugsboote legen hier regelmäßig an; erwarten Sie also eher Strandleben als Einsamkeit.
  tr: >-
    Yahşi’nin hemen batısındaki Kargı Koyu, kumsaldaki deve gezintilerinden gelen Camel Beach adıyla daha çok tanınır. Gezi teknelerinin düzenli uğrak yeridir; tenhalık değil hareketli bir plaj arayanlara uygundur.
  ru: >-
    Бухта Каргы к западу от Яхши больше известна как «Верблюжий пляж»: здесь катают по песку на верблюдах. Сюда регулярно заходят экскурсионные лодки, так что место подойдёт тем, кому нужен оживлённый пляж, а не уединение.
  zh-Hans: >-
    卡尔格湾紧邻亚赫希西侧，因沙滩上的骑骆驼项目而以“骆驼海滩”之名更为人知。这里是观光船的固定停靠点，适合喜欢热闹而非清静的游客。
sourceIds: [sail-friend-kargi, albatross-ortakent]
lastChecked: 2027-01-11
pictures: [camel-beach]
defaultVisitMinutes: 90
guidance:
  - kind: beach
    text:
      en: >-
        The sand is very fine and the cove is sheltered on all sides. The piers are used by excursion boats, and the anchorage is crowded in summer, so keep clear of both when you swim.
      de: >-
        Der Sand ist sehr fein, die Bucht nach allen Seiten geschützt. An den Stegen legen Ausflugsboote an, und der Ankerplatz ist im Sommer voll; halten Sie beim Schwimmen zu beidem Abstand.
      tr: >-
        Kum çok incedir ve koy her yönden korunaklıdır. İskeleleri gezi tekneleri kullanır, demir yeri de yazın kalabalıktır; yüzerken ikisinden de uzak durun.
      ru: >-
        Песок очень мелкий, бухта защищена со всех сторон. К причалам подходят экскурсионные лодки, а якорная стоянка летом переполнена, поэтому плавайте в стороне от них.
      zh-Hans: >-
        沙子非常细，海湾四面避风。栈桥供观光船使用，夏季锚地也很拥挤，游泳时请远离这两处。
    sourceIds: [sail-friend-kargi]
