category: bay
areaId: bitez
lat: 37.0089
lon: 27.3837
coordinateSource: >-
  Google Places export ChIJV4CT2fhtvhQRmuYDm_i3S5M, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Aquarium Bay
  de: Aquarium-Bucht
  tr: Akvaryum Koyu
  ru: Бухта Аквариум
  zh-Hans: 水族馆湾
aliases: [Akvaryum]
description:
  en: >-
    This cove on the headland between Bitez and Gümbet is named for its very clear turquoise water. No road reaches it, so it is left to walkers and day-boat passengers, for whom it is often the first swim of the trip. The name is also loosely used for Adaboğazı, the strait just to the south.
  de: >-
    Die Bucht an der Landzunge zwischen Bitez und Gümbet verdankt ihren Namen dem sehr klaren, türkisfarbenen Wasser. Keine Straße führt hin; sie ist ein Ziel für Wanderer und für Ausflugsboote, die hier oft den ersten Badestopp einlegen. Ungenau wird auch die Meerenge Adaboğazı gleich südlich so genannt.
  tr: >-
    Bitez ile Gümbet arasındaki burunda yer alan koy, adını çok berrak turkuaz suyundan alır. Araç yolu olmadığından yürüyüşçülere ve çoğu zaman ilk yüzme molasını burada veren günlük tekne yolcularına uygundur. Hemen güneydeki Adaboğazı da zaman zaman aynı adla anılır.
  ru: >-
    Бухта на мысе между Битезом и Гюмбетом названа так за очень прозрачную бирюзовую воду. Дороги сюда нет, поэтому она подойдёт любителям пеших прогулок и пассажирам прогулочных лодок, для которых это часто первая остановка для купания. Иногда так же называют и пролив Адабоазы чуть южнее.
  zh-Hans: >-
    这处小海湾位于比泰兹与古姆贝特之间的岬角上，因碧绿的海水极为清澈而得名。这里不通公路，适合徒步者和一日游船的乘客，游船常把它作为第一个游泳点。南侧紧邻的阿达博阿兹海峡有时也被叫作这个名字。
sourceIds: [tuseta-peninsula, hurriyet-adabogazi]
lastChecked: 2027-01-11
pictures: [aquarium-bay]
defaultVisitMinutes: 75
guidance:
  - kind: beach
    text:
      en: >-
        The boats stop over deep water, so expect to swim out of your depth if you arrive by sea. Many anchor around this headland in high summer. September is quieter, and cooler for the walk.
      de: >-
        Die Boote halten über tiefem Wasser; wer vom Meer kommt, kann beim Baden also nicht stehen. Im Hochsommer ankern viele rund um die Landzunge. Im September ist es ruhiger und für die Wanderung kühler.
      tr: >-
        Tekneler derin suda durur; denizden gelirseniz boyunuzu aşan suda yüzeceksiniz. Yaz ortasında burnun çevresinde çok sayıda tekne demirler. Eylül hem daha sakin hem de yürüyüş için daha serindir.
      ru: >-
        Лодки останавливаются на глубине, так что, прибыв по морю, до дна вы не достанете. В разгар лета вокруг мыса стоит на якоре много судов. В сентябре здесь тише, а идти пешком не так жарко.
      zh-Hans: >-
        游船停在深水处，乘船前来的话，下水后脚够不到底。盛夏时岬角周围停泊的船只很多。9月较为清静，徒步也更凉快。
    sourceIds: [particles-boat-trip, hurriyet-adabogazi]
  - kind: transport
    text:
      en: >-
        Come on a day boat, or walk about 3 km from Bitez. The path starts at the far end of Bitez marina and follows the shore over stony ground with gentle climbs. Allow about an hour each way.
      de: >-
        Kommen Sie mit dem Ausflugsboot oder gehen Sie rund 3 km zu Fuß ab Bitez. Der Pfad beginnt am Ende der Marina von Bitez und folgt der Küste über steinigen Boden mit leichten Anstiegen. Rechnen Sie mit etwa einer Stunde pro Strecke.
      tr: >-
        Günlük tekneyle gelin ya da Bitez’den yaklaşık 3 km yürüyün. Patika Bitez Marina’nın sonunda başlar ve taşlı zeminde, hafif yokuşlarla kıyıyı izler. Tek yön için yaklaşık bir saat ayırın.
      ru: >-
        Приплывайте на прогулочной лодке или пройдите около 3 км от Битеза. Тропа начинается в конце марины Битеза и идёт вдоль берега по каменистой земле с пологими подъёмами. Закладывайте примерно час в одну сторону.
      zh-Hans: >-
        可乘一日游船前来，或从比泰兹步行约3公里。小径起于比泰兹游艇码头的尽头，沿海岸延伸，路面多石，有缓坡。单程请预留约一小时。
    sourceIds: [tuseta-peninsula, hurriyet-adabogazi]
