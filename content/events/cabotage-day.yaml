kind: festival
title:
  en: Maritime and Cabotage Day
  de: Tag der Seefahrt und Kabotage
  tr: Denizcilik ve Kabotaj Bayramı
  ru: День мореплавания и каботажа
  zh-Hans: 航海与沿海航运节
description:
  en: >-
    In past years Bodrum has laid a wreath at sea and held a boat parade, swimming races and a greasy-pole contest; the 2027 programme is not yet known.
  de: >-
    In früheren Jahren gab es in Bodrum eine Kranzniederlegung auf See, eine Bootsparade, Wettschwimmen und einen Wettkampf auf eingefettetem Mast; das Programm für 2027 ist noch nicht bekannt.
  tr: >-
    Geçmiş yıllarda Bodrum’da denize çelenk bırakıldı, tekne geçidi, yüzme ve yağlı direk yarışları yapıldı; 2027 programı henüz bilinmiyor.
  ru: >-
    В прошлые годы в Бодруме спускали на воду венок, устраивали парад судов, заплывы и состязание на скользком бревне; программа 2027 года пока неизвестна.
  zh-Hans: >-
    往年博德鲁姆会向海中敬献花圈，并举行船只巡游、游泳比赛和走油杆比赛；2027年的安排尚不清楚。
startDate: 2027-07-01
endDate: 2027-07-01
areaId: bodrum-town
venue:
  en: Belediye Meydanı and Kumbahçe
  de: Belediye Meydanı und Kumbahçe
  tr: Belediye Meydanı ve Kumbahçe
  ru: Площадь Беледие и Кумбахче
  zh-Hans: 市政广场和库姆巴赫切
sourceIds: [bodrum-port-authority-cabotage, 8sutun-cabotage, bodrumtime-cabotage]
