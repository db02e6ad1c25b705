order: 7
section: transport
title:
  en: Boat trips
  de: Bootsausflüge
  tr: Tekne turları
  ru: Морские прогулки
  zh-Hans: 乘船一日游
text:
  en: |-
    Day boats leave Bodrum from beside the castle and from Kumbahçe, mostly between 09:00 and 11:00. A typical trip lasts about eight hours with five swimming stops, such as Aquarium Bay and Karaada. Others head east to Orak Island, with lunch on board. Yalıkavak and Gündoğan have their own boats.

    Many shared boats play loud music, so ask before you pay, or hire a small boat with its captain for the day. Take water shoes for the pebbly coves.
  de: |-
    Ausflugsboote legen in Bodrum neben der Burg und in Kumbahçe ab, meist zwischen 9 und 11 Uhr. Eine typische Tour dauert etwa acht Stunden mit fünf Badestopps, etwa in der Aquarium-Bucht und auf Karaada. Andere fahren nach Osten zur Insel Orak, mit Mittagessen an Bord. Yalıkavak und Gündoğan haben eigene Boote.

    Auf vielen Gruppenbooten läuft laute Musik; fragen Sie vor dem Bezahlen nach oder mieten Sie für den Tag ein kleines Boot mit Kapitän. Nehmen Sie für die Kiesbuchten Badeschuhe mit.
  tr: |-
    Günlük tur tekneleri Bodrum’da kalenin yanından ve Kumbahçe’den, çoğunlukla 09:00 ile 11:00 arasında kalkar. Tipik bir tur yaklaşık sekiz saat sürer ve Akvaryum Koyu, Karaada gibi beş yerde yüzme molası verir. Bazıları doğuya, Orak Adası’na gider; öğle yemeği teknede yenir. Yalıkavak ve Gündoğan’ın da kendi tekneleri vardır.

    Tur teknelerinin birçoğunda yüksek sesle müzik çalınır; ödemeden önce sorun ya da günlük olarak kaptanlı küçük bir tekne kiralayın. Çakıllı koylar için deniz ayakkabısı alın.
  ru: |-
    Прогулочные суда отходят в Бодруме от замка и из Кумбахче, чаще всего с 09:00 до 11:00. Обычная прогулка длится около восьми часов с пятью остановками для купания, например в бухте Аквариум и у острова Караада. Другие суда идут на восток к острову Орак, с обедом на борту. В Ялыкаваке и Гюндогане есть свои суда.

    На многих групповых судах громко играет музыка, поэтому спросите об этом до оплаты или наймите на день небольшую лодку с капитаном. Для галечных бухт возьмите обувь для купания.
  zh-Hans: |-
    一日游船从博德鲁姆城堡旁和库姆巴赫切出发，多在09:00至11:00之间启航。典型行程约八小时，在水族馆湾、卡拉岛等五处停船游泳。也有游船向东前往奥拉克岛，船上供应午餐。亚勒卡瓦克和京多安也有各自的游船。

    许多拼团游船会大声播放音乐，付款前最好问清，或者包一艘带船长的小船出海一天。海湾多卵石，请带上涉水鞋。
sourceIds:
  [
    particles-boat-trip,
    bodrumhaber-september,
    advcollective-orak,
    explorevia-orak,
    onthebeaches-yalikavak,
    visitbodrum-gundogan,
    travels-of-garmisch-boat,
  ]
