category: wellness
areaId: golturkbuku
lat: 37.1365
lon: 27.3802
coordinateSource: >-
  Google Places export ChIJybTpQuxvvhQRvHMQvLA1YMk, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json; anchor. Position of the hotel.
coordinateLicense: unlicensed
name:
  en: Maçakızı Spa
  de: Maçakızı Spa
  tr: Maçakızı Spa
  ru: Maçakızı Spa
  zh-Hans: Maçakızı Spa
description:
  en: >-
    Hamam treatments and massage in the terraced gardens of the Maçakızı hotel in Türkbükü. Some of the treatment rooms are open to the air.
  de: >-
    Hamam-Anwendungen und Massagen in den Terrassengärten des Hotels Maçakızı in Türkbükü. Einige Behandlungsräume liegen im Freien.
  tr: >-
    Türkbükü’ndeki Maçakızı otelinin teraslı bahçelerinde hamam ve masaj. Bakım odalarının bir kısmı açık havadadır.
  ru: >-
    Хамам и массаж в террасных садах отеля Maçakızı в Тюркбюкю. Часть процедурных кабинетов находится под открытым небом.
  zh-Hans: >-
    在图尔克布库 Maçakızı 酒店的台地花园中提供土耳其浴和按摩。部分理疗室为露天式。
sourceIds: [macakizi-press-reviews, macakizi-citizen-femme]
lastChecked: 2027-01-11
pictures: [wellness-garden]
defaultVisitMinutes: 90
phone: '+90 252 311 24 00'
website: https://www.macakizi.com/
