category: service
areaId: bodrum-town
lat: 37.0399
lon: 27.429
coordinateSource: >-
  OpenStreetMap node 279563546, via github.com/eesmagenc/ateskes
coordinateLicense: open
name:
  en: Bodrum American Hospital
  de: Amerikanisches Krankenhaus Bodrum
  tr: Bodrum Amerikan Hastanesi
  ru: Американская больница Бодрума
  zh-Hans: 博德鲁姆美国医院
aliases: [Özel Bodrum Hastanesi]
description:
  en: >-
    A private hospital in the town centre that treats visitors and has intensive care and heart surgery units. Until 2019 it was called Özel Bodrum Hastanesi. In an emergency, dial 112.
  de: >-
    Ein Privatkrankenhaus im Stadtzentrum, das auch Urlauber behandelt und über Intensivstation und Herzchirurgie verfügt. Bis 2019 hieß es Özel Bodrum Hastanesi. Wählen Sie im Notfall die 112.
  tr: >-
    Şehir merkezinde, turistlere de hizmet veren, yoğun bakım ve kalp cerrahisi üniteleri olan özel bir hastane. 2019’a kadar adı Özel Bodrum Hastanesi’ydi. Acil durumda 112’yi arayın.
  ru: >-
    Частная больница в центре города, которая принимает туристов; есть отделения интенсивной терапии и кардиохирургии. До 2019 года называлась Özel Bodrum Hastanesi. В экстренном случае звоните 112.
  zh-Hans: >-
    位于市中心的私立医院，接诊游客，设有重症监护和心脏外科。2019年之前名为 Özel Bodrum Hastanesi。紧急情况请拨打112。
sourceIds: [vkv-american-hospital, raillynews-112]
lastChecked: 2027-01-11
pictures: [service-hospital]
defaultVisitMinutes: 60
