order: 3
section: transport
title:
  en: Minibuses (dolmuş)
  de: Minibusse (Dolmuş)
  tr: Dolmuşlar
  ru: Маршрутки (долмуши)
  zh-Hans: 合乘小巴（dolmuş）
text:
  en: |-
    Minibuses run from the central station in Bodrum (Merkez Garaj) to nearly every town and village on the peninsula. To get from one resort to another you usually change there. Long-distance coaches use a different terminal, at the Torba junction, with local buses into town.

    The route is shown in the windscreen. Wave to stop one, pay as you board and say “inecek var” when you want to get off. Timetables change with the season, so ask the driver when the last one comes back.

    Fares rise with distance and are lower with the regional Muğla Kart (Kentkart). A 2025 guide says contactless bank cards also work, possibly with a fee. Do not count on paying cash.
  de: |-
    Von der zentralen Minibusstation in Bodrum (Merkez Garaj) fahren Minibusse in fast jeden Ort der Halbinsel. Zwischen zwei Ferienorten steigen Sie meist dort um. Fernbusse nutzen ein anderes Terminal an der Kreuzung Torba, von dem Linienbusse in die Stadt fahren.

    Die Strecke steht an der Windschutzscheibe. Halten Sie den Bus per Handzeichen an, zahlen Sie beim Einsteigen und sagen Sie „inecek var“, wenn Sie aussteigen möchten. Die Fahrpläne wechseln mit der Saison; fragen Sie den Fahrer nach der letzten Rückfahrt.

    Der Preis steigt mit der Entfernung und ist mit der regionalen Muğla Kart (Kentkart) niedriger. Laut einem Ratgeber von 2025 funktionieren auch kontaktlose Bankkarten, eventuell gegen Gebühr. Verlassen Sie sich nicht auf Barzahlung.
  tr: |-
    Bodrum Merkez Garaj’dan yarımadanın hemen her beldesine ve köyüne dolmuş kalkar. Bir beldeden diğerine giderken genellikle burada aktarma yaparsınız. Şehirlerarası otobüsler ise Torba kavşağındaki ayrı terminali kullanır; oradan merkeze şehir içi otobüsler çalışır.

    Güzergâh ön camda yazar. El kaldırarak durdurun, binerken ödeyin, inmek istediğinizde “inecek var” deyin. Saatler mevsime göre değiştiği için son dönüşü şoföre sorun.

    Ücret mesafeyle artar ve Muğla Kart (Kentkart) ile daha düşüktür. 2025 tarihli bir rehbere göre temassız banka kartları da geçiyor, ancak hizmet bedeli alınabiliyor. Nakit ödeyebileceğinize güvenmeyin.
  ru: |-
    С центральной станции Бодрума (Merkez Garaj) маршрутки (долмуши) ходят почти во все города и деревни полуострова. Чтобы попасть с одного курорта на другой, обычно пересаживаются там же. Междугородние автобусы приходят на другой вокзал, у развязки Торба; оттуда в город ходят местные автобусы.

    Маршрут указан на лобовом стекле. Остановите маршрутку взмахом руки, заплатите при посадке, а чтобы выйти, скажите «инеджек вар» (inecek var). Расписание зависит от сезона, поэтому спросите водителя о последнем обратном рейсе.

    Цена растёт с расстоянием; с региональной картой Muğla Kart (Kentkart) проезд дешевле. По данным путеводителя 2025 года, принимают и бесконтактные банковские карты, возможно с комиссией. На оплату наличными не рассчитывайте.
  zh-Hans: |-
    小巴从博德鲁姆中心小巴站（Merkez Garaj）开往半岛上几乎所有村镇。往来于两个度假区之间，通常要在这里换乘。长途巴士使用托尔巴路口的另一座车站，从那里有公交车进城。

    线路标在挡风玻璃上。招手即停，上车付费，想下车时说“inecek var”。班次随季节变化，请向司机问清返程末班车的时间。

    票价按距离递增，使用地区交通卡 Muğla Kart（Kentkart）更便宜。据2025年的一份指南，也可刷非接触式银行卡，但可能收取手续费。不一定能用现金。
sourceIds:
  [
    enjoy-bodrum-bus,
    wikivoyage-gumusluk,
    yerini-ayir-transport,
    fethiye-times-dolmus,
    ege-eye-dolmus,
    travellingfoot-mugla,
    mugla-municipality-fares,
  ]
