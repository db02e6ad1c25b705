category: viewpoint
areaId: turgutreis
lat: 36.995
lon: 27.258
coordinateSource: >-
  Google Places export, github.com/samecityapp/yeriniayirV1/blob/ef3b228e9bc68d59a71ffdebdc9bfb154da0a37c/lib/gastronomy-v3/regions/mugla-bodrum-turgutreis.json (anchor). Position of a café inside the park.
coordinateLicense: unlicensed
name:
  en: Şevket Sabancı Park
  de: Şevket-Sabancı-Park
  tr: Şevket Sabancı Parkı
  ru: Парк Шевкета Сабанджи
  zh-Hans: 谢夫凯特·萨班哲公园
aliases: [Sabancı Parkı, Turgut Reis memorial]
description:
  en: >-
    This seafront park beside the marina is an easy place to watch the sunset for which Turgutreis is known. Its memorial marks the spot where the town’s namesake, the Ottoman admiral Turgut Reis, is said to have first set sail. The paths are quieter than the town centre, and beach cafés lie just beyond.
  de: >-
    Der Uferpark neben der Marina ist ein bequemer Platz für den Sonnenuntergang, für den Turgutreis bekannt ist. Ein Denkmal markiert die Stelle, an der der Namensgeber des Orts, der osmanische Admiral Turgut Reis, erstmals in See gestochen sein soll. Auf den Wegen ist es ruhiger als im Zentrum, und gleich dahinter liegen Strandcafés.
  tr: >-
    Marinanın yanındaki bu sahil parkı, Turgutreis’in ünlü gün batımını izlemek için rahat bir yerdir. Parktaki anıt, beldeye adını veren Osmanlı amirali Turgut Reis’in ilk kez denize açıldığı söylenen noktayı gösterir. Yürüyüş yolları merkezden daha sakindir; plaj kafeleri hemen ötededir.
  ru: >-
    В приморском парке рядом с мариной удобно смотреть закат, которым славится Тургутрейс. Памятник отмечает место, откуда, как считается, впервые вышел в море османский адмирал Тургут-реис, давший имя городу. На дорожках тише, чем в центре, а сразу за парком начинаются пляжные кафе.
  zh-Hans: >-
    这座海滨公园紧邻游艇码头，是欣赏图尔古特雷斯著名日落的便利去处。小镇得名于奥斯曼海军将领图尔古特·雷斯，园内纪念碑标示着相传他首次出海的地点。步道比镇中心清静，再往前就是海滩咖啡馆。
sourceIds: [peninsula-travel-guide-sabanci-park, dieturkei-turgutreis, hurriyet-de-turgutreis]
lastChecked: 2027-01-11
pictures: [sevket-sabanci-park]
defaultVisitMinutes: 45
guidance:
  - kind: transport
    text:
      en: >-
        Turgutreis is 20 km from Bodrum town, about 30 minutes by minibus.
      de: >-
        Turgutreis liegt 20 km von Bodrum entfernt, etwa 30 Minuten mit dem Minibus.
      tr: >-
        Turgutreis, Bodrum merkezine 20 km uzaklıktadır; dolmuşla yaklaşık 30 dakika sürer.
      ru: >-
        Тургутрейс находится в 20 км от Бодрума, примерно в 30 минутах на маршрутке.
      zh-Hans: >-
        图尔古特雷斯距博德鲁姆市区20公里，乘小巴约30分钟。
    sourceIds: [hurriyet-de-turgutreis, enjoy-bodrum-boat]
