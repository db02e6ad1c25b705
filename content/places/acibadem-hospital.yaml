category: service
areaId: ortakent-yahsi
lat: 37.0553
lon: 27.349
coordinateSource: >-
  Geocoder export, github.com/selcukyn/saglik/blob/HEAD/src/data/locations.js. Single geocode of the street address.
coordinateLicense: unlicensed
name:
  en: Acıbadem Bodrum Hospital
  de: Acıbadem-Krankenhaus Bodrum
  tr: Acıbadem Bodrum Hastanesi
  ru: Больница Acıbadem в Бодруме
  zh-Hans: Acıbadem 博德鲁姆医院
description:
  en: >-
    The Acıbadem group’s hospital is at Gölbaşı Sokak 11 in Ortakent, near the middle of the peninsula. For an ambulance, call 112.
  de: >-
    Das Krankenhaus der Acıbadem-Gruppe liegt in der Gölbaşı Sokak 11 in Ortakent, etwa in der Mitte der Halbinsel. Einen Rettungswagen rufen Sie unter 112.
  tr: >-
    Acıbadem grubunun hastanesi, yarımadanın ortalarındaki Ortakent’te, Gölbaşı Sokak No: 11’dedir. Ambulans için 112’yi arayın.
  ru: >-
    Больница сети Acıbadem находится в Ортакенте, почти в центре полуострова, по адресу Gölbaşı Sokak, 11. Скорую помощь вызывайте по номеру 112.
  zh-Hans: >-
    Acıbadem 集团的医院位于半岛中部的奥塔肯特，地址为 Gölbaşı Sokak 11号。需要救护车请拨打112。
sourceIds: [saglik-provider-list, raillynews-112]
lastChecked: 2027-01-11
pictures: [service-hospital]
defaultVisitMinutes: 60
