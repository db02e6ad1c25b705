category: bay
areaId: bodrum-town
lat: 37.0288
lon: 27.4175
coordinateSource: >-
  Google Places export ChIJr4tIU1BsvhQRoS_Wr1ONa3c, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Bardakçı Bay
  de: Bardakçı-Bucht
  tr: Bardakçı Koyu
  ru: Бухта Бардакчи
  zh-Hans: 巴尔达克奇湾
aliases: [Salmakis, Salmacis, Bardakçı Beach]
description:
  en: >-
    The first cove west of Bodrum harbour is ringed by hotels and villas, and handy for a swim close to town. Myth places the spring of the nymph Salmacis here, where she and Hermaphroditus were joined in one body. Much later, the singer Zeki Müren made the bay popular.
  de: >-
    Die erste Bucht westlich des Hafens von Bodrum ist von Hotels und Villen umgeben und praktisch für ein Bad in Stadtnähe. Der Mythos verortet hier die Quelle der Nymphe Salmakis, in der sie mit Hermaphroditos zu einem Körper verschmolz. Viel später machte der Sänger Zeki Müren die Bucht beliebt.
  tr: >-
    Bodrum limanının batısındaki ilk koy, otel ve villalarla çevrilidir; merkeze yakın yüzmek isteyenlere uygundur. Söylenceye göre su perisi Salmakis’in, Hermaphroditos ile tek bedende birleştiği pınar buradadır. Koyu çok sonraları Zeki Müren ünlendirmiştir.
  ru: >-
    Первая бухта к западу от гавани Бодрума окружена отелями и виллами и подойдёт тем, кто хочет искупаться рядом с городом. По мифу, здесь бил источник нимфы Салмакиды, в котором она слилась в одно тело с Гермафродитом. Много позже бухту прославил певец Зеки Мюрен.
  zh-Hans: >-
    这是博德鲁姆港以西的第一处海湾，四周环绕着酒店和别墅，适合想在城区附近游泳的人。神话中，水泽仙女萨尔玛西斯的泉水就在这里，她在泉中与赫马佛洛狄忒斯合为一体。很久以后，歌唱家泽基·穆伦让这片海湾出了名。
sourceIds: [bodruminfo-bardakci, tuseta-peninsula]
lastChecked: 2027-01-11
pictures: [bardakci-bay]
defaultVisitMinutes: 90
guidance:
  - kind: beach
    text:
      en: >-
        The beach is small and sandy. A spring rises in the sea and is said to keep the water cool on the hottest days. Shuttle boats use the pier all day in season.
      de: >-
        Der Strand ist klein und sandig. Im Meer entspringt eine Quelle, die das Wasser selbst an den heißesten Tagen kühl halten soll. In der Saison legen den ganzen Tag Pendelboote am Steg an.
      tr: >-
        Plaj küçük ve kumludur. Denizin içinden çıkan bir kaynağın, suyu en sıcak günlerde bile serin tuttuğu söylenir. Sezonda iskeleye gün boyu dolmuş tekneler yanaşır.
      ru: >-
        Пляж небольшой и песчаный. В море бьёт родник, благодаря которому, как говорят, вода прохладна даже в самую жару. В сезон к причалу весь день подходят рейсовые лодки.
      zh-Hans: >-
        海滩不大，为沙质。海中有泉水涌出，据说最热的日子里海水也很清凉。旺季全天都有接驳船使用栈桥。
    sourceIds: [bodruminfo-bardakci, enjoy-bodrum-boat]
  - kind: transport
    text:
      en: >-
        From about May to October, small boats shuttle from the castle harbour in 15–20 minutes, running until 21:00 or 22:00 depending on demand. They do not run in winter. You can also take a minibus or walk from the town.
      de: >-
        Etwa von Mai bis Oktober pendeln kleine Boote in 15–20 Minuten vom Hafen an der Burg, je nach Nachfrage bis 21 oder 22 Uhr. Im Winter fahren sie nicht. Sie können auch den Minibus nehmen oder aus der Stadt zu Fuß gehen.
      tr: >-
        Yaklaşık mayıstan ekime kadar küçük tekneler kale limanından 15–20 dakikada yolcu taşır; seferler talebe göre 21:00 veya 22:00’ye kadar sürer. Kışın çalışmazlar. Merkezden dolmuşla ya da yürüyerek de gelebilirsiniz.
      ru: >-
        Примерно с мая по октябрь из гавани у замка ходят небольшие лодки: 15–20 минут в пути, до 21:00 или 22:00 в зависимости от спроса. Зимой их нет. Из города можно также доехать на маршрутке или дойти пешком.
      zh-Hans: >-
        大约5月至10月，有小船从城堡旁的港口往返接驳，单程15至20分钟，视客流运营至21:00或22:00，冬季停航。也可从城区乘小巴或步行前往。
    sourceIds: [enjoy-bodrum-boat, bodruminfo-bardakci]
