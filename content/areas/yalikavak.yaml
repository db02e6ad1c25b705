name:
  en: Yalıkavak
  de: Yalıkavak
  tr: Yalıkavak
  ru: Ялыкавак
  zh-Hans: 亚勒卡瓦克
lat: 37.1056
lon: 27.2931
coordinateSource: >-
  Nominatim result, github.com/furkandogmus/emanetcim/blob/86887b3fc971c661f6a623b4b1a5b5a8838287d5/scripts/prelaunch-points.ts
guidance:
  - kind: transport
    text:
      en: >-
        Yalıkavak is 18 km from Bodrum, about 30 minutes by minibus to the town’s own terminal; ask there about the outlying bays. By car, turn right before Ortakent and cross the hills past the old windmills. In 2024 coastal bus 2-37 linked it with Gümüşlük and Gündoğan every 90 minutes by day.
      de: >-
        Yalıkavak liegt 18 km von Bodrum, etwa 30 Minuten mit dem Minibus bis zum örtlichen Busbahnhof; fragen Sie dort nach den Buchten außerhalb. Mit dem Auto biegen Sie vor Ortakent rechts ab und fahren an den alten Windmühlen vorbei über die Hügel. 2024 verband der Küstenbus 2-37 den Ort tagsüber alle 90 Minuten mit Gümüşlük und Gündoğan.
      tr: >-
        Yalıkavak, Bodrum’a 18 km, dolmuşla beldenin otogarına yaklaşık 30 dakika uzaklıktadır; çevredeki koylara ulaşımı orada sorun. Araçla Ortakent’e gelmeden sağa dönüp eski yel değirmenlerinin yanından tepeleri aşın. 2024’te 2-37 sahil hattı gündüz 90 dakikada bir Gümüşlük ve Gündoğan’a bağlantı sağlıyordu.
      ru: >-
        От Бодрума до Ялыкавака 18 км, около 30 минут на маршрутке до местной автостанции; там же спросите, как добраться до окрестных бухт. На машине поверните направо перед Ортакентом и езжайте через холмы мимо старых мельниц. В 2024 году прибрежный автобус 2-37 днём каждые 90 минут связывал город с Гюмюшлюком и Гюндоганом.
      zh-Hans: >-
        亚勒卡瓦克距博德鲁姆18公里，乘小巴约30分钟到镇上的汽车站，去周边海湾可在那里询问。自驾可在奥塔肯特之前右转，经过老风车翻越山丘。2024年，沿海的2-37路公交白天每90分钟一班，连接居米什吕克和京多安。
    sourceIds:
      [bodrumsseiten-yalikavak, enjoy-bodrum-boat, enjoy-bodrum-bus, bodrumurlaub-yalikavak, wikivoyage-gumusluk]
