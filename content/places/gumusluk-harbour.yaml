category: marina
areaId: gumusluk
lat: 37.0537
lon: 27.2325
coordinateSource: >-
  sail-friend.club/listings/gumusluk-cove-anchorage/. Within 150 m of Global Fishing Watch anchorage 14be74e5.
coordinateLicense: unlicensed
name:
  en: Gümüşlük Harbour
  de: Hafen von Gümüşlük
  tr: Gümüşlük Limanı
  ru: Гавань Гюмюшлюка
  zh-Hans: 居米什吕克港
aliases: [Myndos harbour]
description:
  en: >-
    A headland and an islet shelter the natural harbour of ancient Myndos, where yachts now anchor off a row of fish restaurants. Building is tightly restricted because of the ruins, so the waterfront still feels like a village. From the hill to the west you can make out the ancient pier under the water.
  de: >-
    Eine Landzunge und ein Inselchen schützen den Naturhafen des antiken Myndos, in dem heute Yachten vor einer Reihe von Fischrestaurants ankern. Wegen der Ruinen darf kaum gebaut werden, und so wirkt das Ufer noch immer dörflich. Vom Hügel im Westen erkennen Sie die antike Mole unter Wasser.
  tr: >-
    Antik Myndos’un bir burun ve bir adacıkla korunan doğal limanında bugün yatlar, sıra sıra balık lokantalarının önüne demirler. Kalıntılar nedeniyle yapılaşma sıkı denetlendiğinden kıyı hâlâ köy havasındadır. Batıdaki tepeden su altındaki antik iskeleyi seçebilirsiniz.
  ru: >-
    Мыс и островок укрывают природную гавань древнего Минда, где теперь яхты стоят на якоре напротив вереницы рыбных ресторанов. Из-за руин строительство строго ограничено, и набережная сохранила деревенский облик. С холма на западе можно разглядеть под водой античный причал.
  zh-Hans: >-
    一道海岬和一座小岛环护着古明多斯的天然港湾，如今游艇就停泊在一排海鲜餐馆前。因有遗址，这里严格限制建设，海滨仍保留着村落气息。从西侧的山丘上可以辨认出水下的古码头。
sourceIds: [john-bm-myndos, peter-sommer-myndos, blue-velvet-myndos]
lastChecked: 2027-01-11
pictures: [gumusluk-harbour]
defaultVisitMinutes: 45
guidance:
  - kind: transport
    text:
      en: >-
        Minibuses run from Bodrum’s central station to Gümüşlük by way of Gürece and Dereköy. Drivers use the car park at the village entrance and walk in.
      de: >-
        Minibusse fahren von Bodrums zentraler Station über Gürece und Dereköy nach Gümüşlük. Wer mit dem Auto kommt, parkt am Dorfeingang und geht zu Fuß weiter.
      tr: >-
        Gümüşlük dolmuşları Bodrum Merkez Garaj’dan kalkar, Gürece ve Dereköy’den geçer. Arabayla gelenler köy girişindeki otoparka park edip yürür.
      ru: >-
        Маршрутки идут в Гюмюшлюк от центральной станции Бодрума через Гюредже и Дерекёй. Машину оставляют на парковке у въезда в деревню и дальше идут пешком.
      zh-Hans: >-
        小巴从博德鲁姆中心小巴站出发，经居雷杰和代雷柯伊到达居米什吕克。自驾者需把车停在村口停车场，再步行入村。
    sourceIds: [rovingjay-gumusluk, alaturka-gumusluk, bodrumsseiten-gumusluk]
