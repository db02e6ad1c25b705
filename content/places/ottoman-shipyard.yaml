category: ancientSite
areaId: bodrum-town
lat: 37.0338
lon: 27.4218
coordinateSource: >-
  Google Places export ChIJKYS03kVsvhQRTFlwnRjb6jo, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Ottoman Shipyard and Tower
  de: Osmanische Werft und Turm
  tr: Osmanlı Tersanesi
  ru: Османская верфь и башня
  zh-Hans: 奥斯曼造船厂与塔楼
aliases: [Tersane Kulesi]
description:
  en: >-
    This yard just behind the marina is thought to date from 1775, when the Ottomans were rebuilding the fleet they had lost at Çeşme. The tower that watched for pirates now holds occasional art exhibitions. Climb to the old cemetery above for the tomb of the admiral Cafer Pasha and a view over the town.
  de: >-
    Die Werft gleich hinter der Marina entstand wohl 1775, als die Osmanen ihre bei Çeşme verlorene Flotte neu aufbauten. Im Turm, von dem man einst nach Piraten Ausschau hielt, finden heute gelegentlich Kunstausstellungen statt. Auf dem alten Friedhof darüber erwarten Sie das Grab des Admirals Cafer Pascha und ein Blick über die Stadt.
  tr: >-
    Marinanın hemen arkasındaki tersanenin, Çeşme’de yitirilen donanmanın yeniden kurulduğu 1775’te açıldığı sanılır. Korsanları gözetleyen kulede bugün zaman zaman sergiler düzenlenir. Cafer Paşa’nın türbesini ve kent manzarasını görmek için yukarıdaki eski mezarlığa çıkın.
  ru: >-
    Верфь сразу за мариной основана, как считается, в 1775 году, когда османы восстанавливали флот, потерянный при Чесме. В башне, откуда высматривали пиратов, теперь иногда проходят художественные выставки. Поднимитесь на старое кладбище: там гробница адмирала Джафер-паши и вид на город.
  zh-Hans: >-
    造船厂就在游艇码头后面，据信建于1775年，当时奥斯曼帝国正在重建于切什梅海战中覆没的舰队。昔日瞭望海盗的塔楼如今不时举办艺术展。登上上方的老墓园，可以看到海军将领贾费尔帕夏的陵墓，并俯瞰城区。
sourceIds: [timestops-shipyard, 2base-shipyard, lonely-planet-shipyard]
lastChecked: 2027-01-11
pictures: [ottoman-shipyard]
defaultVisitMinutes: 25
hoursText:
  en: >-
    Tuesday to Sunday 09:00–18:00, according to an undated guide.
  de: >-
    Laut einem undatierten Reiseführer Dienstag bis Sonntag 09:00–18:00 Uhr.
  tr: >-
    Tarihsiz bir rehbere göre salı–pazar 09:00–18:00.
  ru: >-
    По данным путеводителя без даты, со вторника по воскресенье 09:00–18:00.
  zh-Hans: >-
    据未注明日期的指南，周二至周日 09:00–18:00。
openingHours:
  sourceId: lonely-planet-shipyard
  closedWeekdays: [monday]
  periods:
    - opens: '09:00'
      closes: '18:00'
      weekdays: [tuesday, wednesday, thursday, friday, saturday, sunday]
