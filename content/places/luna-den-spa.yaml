category: wellness
areaId: yalikavak
lat: 37.1175
lon: 27.3089
coordinateSource: >-
  Map embed in github.com/lunadenspabodrum/luna-den-spa-bodrum. Within 10 m of the Google pin for the Highlight Hotel.
coordinateLicense: unlicensed
name:
  en: Luna Den Spa
  de: Luna Den Spa
  tr: Luna Den Spa
  ru: Luna Den Spa
  zh-Hans: Luna Den Spa
description:
  en: >-
    Massage is the speciality at this spa in The Sign Highlight Hotel near Yalıkavak, with Swedish, Balinese, deep-tissue and aromatherapy styles on the list. Bookings are taken by phone or WhatsApp.
  de: >-
    Dieses Spa im Hotel The Sign Highlight bei Yalıkavak ist auf Massagen spezialisiert, darunter schwedische, balinesische, Tiefengewebs- und Aromamassage. Termine gibt es per Telefon oder WhatsApp.
  tr: >-
    Yalıkavak yakınındaki The Sign Highlight Hotel’de bulunan bu spa masajda uzmanlaşmıştır; İsveç, Bali, derin doku ve aromaterapi masajları yapılır. Randevu telefonla ya da WhatsApp’tan alınır.
  ru: >-
    Это спа в отеле The Sign Highlight близ Ялыкавака специализируется на массаже: шведском, балийском, глубокотканном и ароматерапевтическом. Записаться можно по телефону или в WhatsApp.
  zh-Hans: >-
    这家水疗馆位于亚勒卡瓦克附近的 The Sign Highlight 酒店内，主打按摩，有瑞典式、巴厘式、深层组织和芳香按摩。可通过电话或 WhatsApp 预约。
sourceIds: [luna-den-spa-website]
lastChecked: 2027-01-11
pictures: [wellness-massage]
defaultVisitMinutes: 75
phone: '+90 536 400 92 23'
website: https://lunadenspabodrum.com
