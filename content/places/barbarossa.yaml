category: restaurant
areaId: gumbet
lat: 37.0223
lon: 27.3912
coordinateSource: >-
  Michelin Guide row "Barbarossa", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Barbarossa
  de: Barbarossa
  tr: Barbarossa
  ru: Barbarossa
  zh-Hans: Barbarossa
description:
  en: >-
    The open-air restaurant of the Caresse resort serves Greek and Mediterranean seafood, from sea bass carpaccio to prawn linguine. The mood is informal, with an outdoor kitchen, lounge music and yachts moored in view.
  de: >-
    Das Freiluftrestaurant des Resorts Caresse serviert griechisch-mediterrane Fischküche, vom Wolfsbarsch-Carpaccio bis zu Linguine mit Garnelen. Es geht zwanglos zu, mit Außenküche, Loungemusik und Blick auf ankernde Yachten.
  tr: >-
    Caresse otelinin açık hava restoranı, levrek carpaccio’dan karidesli linguine’ye Yunan ve Akdeniz usulü deniz ürünleri sunuyor. Havası rahat: açık mutfak, lounge müzik ve karşıda demirli yatlar.
  ru: >-
    Ресторан под открытым небом при отеле Caresse подаёт морепродукты по-гречески и по-средиземноморски, от карпаччо из сибаса до лингвини с креветками. Обстановка неформальная: уличная кухня, лаунж-музыка и вид на яхты.
  zh-Hans: >-
    Caresse 度假酒店的露天餐厅，供应希腊和地中海风味海鲜，从海鲈鱼薄片到鲜虾扁意面都有。气氛很随意，有户外厨房和休闲音乐，可看到停泊的游艇。
sourceIds: [michelin-barbarossa]
lastChecked: 2027-01-11
pictures: [restaurant-seafront]
defaultVisitMinutes: 120
phone: '+90 530 061 84 36'
website: https://www.barbarossabodrum.com/
priceText:
  en: >-
    Michelin price band 3 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 3 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 3.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 3 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第3档（共4档，第4档最高）。
