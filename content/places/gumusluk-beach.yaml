category: beach
areaId: gumusluk
lat: 37.0581
lon: 27.2315
coordinateSource: >-
  Google Places export ChIJ47Rqu_p0vhQRei2H38xNHuI, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json. Pin is at the north end of the harbour; the village has a second beach to the south.
coordinateLicense: unlicensed
name:
  en: Gümüşlük Harbour Beach
  de: Hafenstrand von Gümüşlük
  tr: Gümüşlük Limanı Plajı
  ru: Пляж в гавани Гюмюшлюка
  zh-Hans: 居米什吕克港湾海滩
aliases: [Gümüşlük Beach, Gümüşlük Plajı]
description:
  en: >-
    Where Gümüşlük’s row of fish restaurants ends, a small curved beach begins. A slow day here goes by in swimming and meze, with Rabbit Island in view. The village stands on ancient Myndos, part of which lies under the bay, and its protected status has kept building in check.
  de: >-
    Wo die Reihe der Fischrestaurants von Gümüşlük endet, beginnt ein kleiner, geschwungener Strand. Hier vergeht ein gemächlicher Tag mit Baden und Meze, die Haseninsel im Blick. Das Dorf steht auf dem antiken Myndos, das teils unter der Bucht liegt; der Schutzstatus hat die Bebauung in Grenzen gehalten.
  tr: >-
    Gümüşlük’te balık restoranlarının bittiği yerde küçük, kavisli bir plaj başlar. Tavşan Adası’na karşı denize girip meze yiyerek geçecek telaşsız bir gün için uygundur. Köy, bir bölümü koyun suları altında kalan antik Myndos’un üzerindedir; koruma statüsü yapılaşmayı sınırlamıştır.
  ru: >-
    Там, где в Гюмюшлюке кончается ряд рыбных ресторанов, начинается небольшой изогнутый пляж. Здесь хорошо провести неторопливый день с купанием и мезе, глядя на Кроличий остров. Деревня стоит на месте античного Минда, часть которого лежит на дне бухты, и охранный статус сдерживает застройку.
  zh-Hans: >-
    居米什吕克一排海鲜餐厅的尽头，是一片弧形的小海滩。这里适合望着兔子岛，游游泳、吃点开胃小菜，慢慢度过一天。村庄建在古城明多斯之上，古城的一部分沉在湾中；保护区的身份限制了这里的开发。
sourceIds: [rovingjay-gumusluk, bodrumsseiten-gumusluk]
lastChecked: 2027-01-11
pictures: [gumusluk-beach]
defaultVisitMinutes: 90
facilities:
  - type: sunbeds
    verified: true
    sourceId: rovingjay-gumusluk
  - type: parking
    verified: false
guidance:
  - kind: beach
    text:
      en: >-
        The beach is narrow and fills up at weekends; waiters from the nearest restaurant serve the loungers. The swimming area is roped off from boats and good for snorkelling, and the inner harbour stays calm in rough weather. For more room, try the 300 m beach at the south end of the village.
      de: >-
        Der Strand ist schmal und am Wochenende voll; an den Liegen bedienen Kellner des nächsten Restaurants. Der Badebereich ist gegen Boote abgesperrt und gut zum Schnorcheln, und der innere Hafen bleibt auch bei rauem Wetter ruhig. Mehr Platz bietet der 300 m lange Strand am Südende des Dorfes.
      tr: >-
        Plaj dardır ve hafta sonları dolar; şezlonglara en yakın restoranın garsonları servis yapar. Yüzme alanı teknelerden ayrılmıştır ve şnorkel için uygundur; iç liman sert havada da sakin kalır. Daha geniş yer için köyün güney ucundaki 300 m’lik plajı deneyin.
      ru: >-
        Пляж узкий и по выходным заполняется; шезлонги обслуживают официанты ближайшего ресторана. Зона купания отгорожена от лодок и хороша для снорклинга, а внутренняя гавань спокойна и в непогоду. Больше места на 300-метровом пляже в южной части деревни.
      zh-Hans: >-
        海滩较窄，周末人多；躺椅由最近的餐厅派服务员招呼。游泳区与船只隔开，适合浮潜，内港在风浪天也很平静。想要更宽敞的地方，可去村子南端长300米的海滩。
    sourceIds: [rovingjay-gumusluk, bodrumsseiten-gumusluk, enjoy-bodrum-gumusluk]
