order: 8
section: seasons
title:
  en: When to come
  de: Die beste Reisezeit
  tr: Ne zaman gelmeli
  ru: Когда ехать
  zh-Hans: 何时前往
text:
  en: |-
    July and August are dry and hottest, with afternoons that can pass 35 °C, eased by the meltem wind. Spring and autumn are better for walking and ruins. Locals call mid-September to mid-October “sarı yaz”, the yellow summer, a time of festivals; the sea was still 26 °C in late September 2023.

    Municipal Blue Flag beaches have lifeguards, showers and toilets only in their service season, which in 2025 ran from 1 June to 30 September.

    Winter is mild and rainy, averaging about 11 °C in January. From November to April many restaurants and shops and some hotels close or cut their hours, so phone ahead.
  de: |-
    Juli und August sind trocken und am heißesten; nachmittags können es über 35 °C werden, gemildert vom Meltem-Wind. Frühling und Herbst eignen sich besser für Wanderungen und Ruinen. Die Zeit von Mitte September bis Mitte Oktober heißt hier „sarı yaz“, gelber Sommer, und bringt viele Festivals; Ende September 2023 hatte das Meer noch 26 °C.

    An den städtischen Stränden mit Blauer Flagge gibt es Rettungsschwimmer, Duschen und Toiletten nur in der Betriebssaison, 2025 vom 1. Juni bis 30. September.

    Der Winter ist mild und regnerisch, im Januar mit durchschnittlich etwa 11 °C. Von November bis April schließen viele Restaurants und Läden sowie manche Hotels oder öffnen kürzer; rufen Sie vorher an.
  tr: |-
    Temmuz ve ağustos kurak ve en sıcak aylardır; öğleden sonra 35 °C aşılabilir, meltem sıcağı hafifletir. Yürüyüş ve ören yerleri için ilkbahar ve sonbahar daha uygundur. Eylül ortasından ekim ortasına kadar süren festival dönemine burada “sarı yaz” denir; Eylül 2023 sonunda deniz hâlâ 26 °C idi.

    Belediyenin Mavi Bayraklı plajlarında cankurtaran, duş ve tuvalet yalnızca hizmet döneminde bulunur; bu dönem 2025’te 1 Haziran–30 Eylül arasıydı.

    Kış ılık ve yağışlıdır; ocak ortalaması 11 °C kadardır. Kasımdan nisana kadar birçok restoran ve dükkân ile bazı oteller kapanır ya da saatlerini kısaltır; gitmeden önce arayın.
  ru: |-
    Июль и август — сухие и самые жаркие месяцы: днём бывает выше 35 °C, но жару смягчает ветер мельтем. Для прогулок и руин лучше весна и осень. Время с середины сентября до середины октября здесь называют «сары яз», жёлтым летом; это пора фестивалей, а море в конце сентября 2023 года ещё держало 26 °C.

    На муниципальных пляжах с Голубым флагом спасатели, души и туалеты есть только в сезон обслуживания; в 2025 году он длился с 1 июня по 30 сентября.

    Зима мягкая и дождливая, в январе в среднем около 11 °C. С ноября по апрель многие рестораны и магазины и часть отелей закрываются или сокращают часы работы, поэтому звоните заранее.
  zh-Hans: |-
    7月和8月干燥且最热，午后气温可超过35°C，好在有梅尔特姆风带来凉意。春秋两季更适合徒步和游览古迹。当地人把9月中旬至10月中旬称为“sarı yaz”，即“黄色夏天”，这时节庆活动很多；2023年9月下旬海水温度仍有26°C。

    市政蓝旗海滩只在服务季提供救生员、淋浴和厕所，2025年的服务季为6月1日至9月30日。

    冬季温和多雨，1月平均气温约11°C。11月至次年4月，许多餐厅、商店和部分酒店会歇业或缩短营业时间，请先打电话确认。
sourceIds:
  [
    horizon-sky-weather,
    discover-bodrum-climate,
    tripadvisor-weather,
    haberport-autumn,
    bodrumhaber-september,
    mybodrum-blue-flag,
  ]
