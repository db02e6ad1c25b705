category: hotel
areaId: yalikavak
lat: 37.1115
lon: 27.3052
coordinateSource: >-
  Google Places export ChIJIwHTow1xvhQR_K-gB02mPoA, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: '4reasons Hotel'
  de: '4reasons Hotel'
  tr: '4reasons Hotel'
  ru: '4reasons Hotel'
  zh-Hans: '4reasons Hotel'
description:
  en: >-
    About 20 white rooms fill a cluster of bougainvillea-covered houses around a pool, on a hill behind Yalıkavak. It is a quiet base with its own bistro and a distant view of the sea. The centre and marina are some 20 minutes away on foot.
  de: >-
    Rund 20 weiße Zimmer verteilen sich auf mit Bougainvilleen bewachsene Häuser um einen Pool, auf einem Hügel hinter Yalıkavak. Ein ruhiges Quartier mit eigenem Bistro und Meerblick aus der Ferne. Zum Zentrum und zur Marina gehen Sie etwa 20 Minuten.
  tr: >-
    Yalıkavak’ın ardındaki bir tepede, havuzun çevresindeki begonvilli evlere dağılmış 20 kadar beyaz oda. Kendi bistrosu olan, denizi uzaktan gören sakin bir konaklama yeri. Merkez ve marina yürüyerek yaklaşık 20 dakikadır.
  ru: >-
    Около 20 белых номеров занимают увитые бугенвиллеей домики вокруг бассейна на холме за Ялыкаваком. Это тихое место со своим бистро и видом на море вдали. До центра и марины примерно 20 минут пешком.
  zh-Hans: >-
    酒店位于亚勒卡瓦克后方的山丘上，约20间白色客房分布在泳池周围爬满三角梅的小楼里。环境安静，自带小餐馆，可远眺大海。步行到镇中心和游艇码头约20分钟。
sourceIds: [hotel-scoop-4reasons, i-escape-4reasons, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-boutique-courtyard]
defaultVisitMinutes: 60
phone: '+90 252 385 32 12'
priceText:
  en: >-
    About US$170 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 170 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 170 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 170 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为170美元。价格因日期和房型而异。
