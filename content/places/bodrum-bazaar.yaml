category: service
areaId: bodrum-town
lat: 37.0356
lon: 27.4336
coordinateSource: >-
  Google Places export ChIJd9_mLEBsvhQR6pGYjxFgJ0o, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json. Pin for the Çarşı quarter, not the weekly market hall.
coordinateLicense: unlicensed
name:
  en: Bodrum Bazaar Quarter
  de: Basarviertel von Bodrum
  tr: Bodrum Çarşısı
  ru: Базарный квартал Бодрума
  zh-Hans: 博德鲁姆巴扎街区
description:
  en: >-
    The mostly traffic-free lanes north of the castle sell sponges, handmade glass, jewellery and a great many souvenirs. Leather Bodrum sandals are the local thing to buy. These are permanent shops; the Tuesday and Friday markets are held separately, at the marketplace.
  de: >-
    In den meist autofreien Gassen nördlich der Burg gibt es Schwämme, handgemachtes Glas, Schmuck und sehr viele Souvenirs. Typisch für den Ort sind Bodrum-Sandalen aus Leder. Es sind feste Läden; die Märkte am Dienstag und Freitag finden getrennt davon auf dem Marktplatz statt.
  tr: >-
    Kalenin kuzeyindeki, çoğu trafiğe kapalı sokaklarda sünger, el yapımı cam, takı ve bolca hediyelik eşya satılır. Yöreye özgü olan, deri Bodrum sandaletidir. Bunlar sabit dükkânlardır; salı ve cuma pazarları ayrıca pazar yerinde kurulur.
  ru: >-
    На пешеходных по большей части улочках к северу от замка продают губки, стекло ручной работы, украшения и множество сувениров. Главная местная покупка — кожаные бодрумские сандалии. Это постоянные магазины; рынки по вторникам и пятницам проходят отдельно, на рыночной площади.
  zh-Hans: >-
    城堡以北的街巷大多为步行街，出售海绵、手工玻璃、首饰和各种纪念品。当地特产是博德鲁姆皮凉鞋。这里都是固定店铺；周二和周五的集市另在集市场地举行。
sourceIds: [hurriyet-daily-windy-peninsula, nbportal-bodrum, royal-asarlik-bazaars]
lastChecked: 2027-01-11
pictures: [service-bazaar]
defaultVisitMinutes: 60
