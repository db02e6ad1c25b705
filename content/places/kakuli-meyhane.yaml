category: restaurant
areaId: turgutreis
lat: 37.0061
lon: 27.2579
coordinateSource: >-
  Google Places export, github.com/samecityapp/yeriniayirV1/blob/ef3b228e9bc68d59a71ffdebdc9bfb154da0a37c/lib/gastronomy-v3/regions/mugla-bodrum-turgutreis.json
coordinateLicense: unlicensed
name:
  en: Kakuli Meyhane
  de: Kakuli Meyhane
  tr: Kakuli Meyhane
  ru: Kakuli Meyhane
  zh-Hans: Kakuli Meyhane
description:
  en: >-
    A small family meyhane, or tavern, in Turgutreis’s lane of fish restaurants, meant for conversation more than noise. Aegean meze are made daily, followed by warm wild greens and seasonal fish. Tables are few, so book on summer evenings.
  de: >-
    Eine kleine Familien-Meyhane, also Taverne, in der Fischlokalgasse von Turgutreis, eher zum Reden als zum Feiern. Ägäische Meze werden täglich frisch gemacht, danach gibt es warme Wildkräuter und Fisch der Saison. Die Tische sind knapp, reservieren Sie an Sommerabenden.
  tr: >-
    Turgutreis’in Balıkçılar Sokağı’nda, gürültüden çok sohbete uygun küçük bir aile meyhanesi. Günlük hazırlanan Ege mezelerini sıcak ot tabağı ve mevsim balığı izliyor. Masa sayısı az olduğundan yaz akşamları için yer ayırtın.
  ru: >-
    Маленькая семейная мейхане, то есть таверна, в переулке рыбных ресторанов Тургутрейса: сюда приходят поговорить, а не пошуметь. Эгейские мезе готовят каждый день, за ними следуют тёплые дикие травы и сезонная рыба. Столов мало, поэтому летом на вечер лучше бронировать.
  zh-Hans: >-
    图尔古特雷斯鱼餐馆小巷里的一家家庭小酒馆，不喧闹，适合聊天。爱琴海前菜每日现做，之后可点热野菜和时令鱼。桌位不多，夏季晚间请预订。
sourceIds: [yerini-ayir-turgutreis]
lastChecked: 2027-01-11
pictures: [nightlife-meyhane]
defaultVisitMinutes: 120
