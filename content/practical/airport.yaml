order: 4
section: transport
title:
  en: To and from the airport
  de: Vom und zum Flughafen
  tr: Havalimanı ulaşımı
  ru: Дорога в аэропорт и из него
  zh-Hans: 往返机场
text:
  en: |-
    Milas–Bodrum Airport (BJV) is about 35 km from Bodrum town, some 40 minutes by road. It has separate domestic and international terminals.

    Havaş and the municipal company Muttaş run airport buses, which take about 45 minutes and are generally timed around flights. Check times and fares with the operator, and ask whether the bus ends in the centre or at the Torba terminal. For other resorts, continue by minibus or taxi.

    Leave much earlier around the religious holidays, when long queues build up on the main road.
  de: |-
    Der Flughafen Milas-Bodrum (BJV) liegt etwa 35 km von Bodrum entfernt, rund 40 Autominuten. Er hat getrennte Terminals für Inlands- und Auslandsflüge.

    Havaş und das kommunale Unternehmen Muttaş betreiben Flughafenbusse, die etwa 45 Minuten brauchen und sich meist nach den Flügen richten. Erfragen Sie Zeiten und Preise beim Betreiber, ebenso, ob der Bus im Zentrum oder am Terminal Torba endet. In andere Orte geht es mit Minibus oder Taxi weiter.

    Brechen Sie rund um die religiösen Feiertage deutlich früher auf, denn dann staut es sich auf der Hauptstraße.
  tr: |-
    Milas-Bodrum Havalimanı (BJV), Bodrum merkeze yaklaşık 35 km, karayoluyla 40 dakika kadar uzaklıktadır. İç ve dış hat terminalleri ayrıdır.

    Havaş ile belediye şirketi Muttaş’ın servisleri yaklaşık 45 dakika sürer ve genellikle uçuş saatlerine göre kalkar. Saatleri ve ücreti işletmeden öğrenin; son durağın merkez mi, Torba’daki otogar mı olduğunu sorun. Diğer beldelere dolmuş ya da taksiyle devam edin.

    Ana yolda uzun kuyrukların oluştuğu dinî bayram dönemlerinde çok daha erken yola çıkın.
  ru: |-
    Аэропорт Милас-Бодрум (BJV) находится примерно в 35 км от Бодрума, около 40 минут на машине. Внутренний и международный терминалы раздельные.

    Автобусы Havaş и муниципальной компании Muttaş идут около 45 минут, и их расписание обычно привязано к рейсам. Уточните у перевозчика время и цену, а также где конечная: в центре или на автовокзале у Торбы. До других курортов добирайтесь дальше на маршрутке или такси.

    В дни религиозных праздников выезжайте намного раньше: на главной дороге образуются длинные пробки.
  zh-Hans: |-
    米拉斯-博德鲁姆机场（BJV）距博德鲁姆城区约35公里，车程约40分钟。国内和国际航站楼分开设置。

    Havaş 和市政公司 Muttaş 均运营机场巴士，车程约45分钟，班次一般配合航班时刻。请向运营方确认时间和票价，并问清终点是市中心还是托尔巴的长途汽车站。前往其他度假区可再转乘小巴或出租车。

    宗教节日前后主干道常排起长队，请大幅提前出发。
sourceIds:
  [
    48haber-bodrum,
    clousun-bodrum,
    airportnavi-bjv,
    mugla-municipality-muttas,
    yerini-ayir-transport,
    bodrums-org-airport,
    akittv-traffic,
  ]
