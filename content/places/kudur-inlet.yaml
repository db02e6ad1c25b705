category: bay
areaId: yalikavak
lat: 37.1234
lon: 27.2598
coordinateSource: >-
  pleiades.stoa.org/places/599865
coordinateLicense: open
name:
  en: Küdür Inlet (Panormos)
  de: Küdür-Bucht (Panormos)
  tr: Küdür Koyu (Panormos)
  ru: Бухта Кюдюр (Панорм)
  zh-Hans: 屈迪尔湾（帕诺尔莫斯）
aliases: [Panormus]
description:
  en: >-
    A long, narrow inlet cuts into the north side of the Küdür peninsula near Yalıkavak, at the presumed site of ancient Panormos. The peninsula is a strict nature reserve and a protected archaeological site, and monk seals breed on its coast. Come for the birds and plants of the wild shore, keep to existing roads and respect any signs.
  de: >-
    Bei Yalıkavak schneidet eine lange, schmale Bucht in die Nordseite der Halbinsel Küdür ein; hier wird das antike Panormos vermutet. Die Halbinsel ist ein streng geschütztes Naturreservat und Bodendenkmal, an ihrer Küste ziehen Mönchsrobben ihre Jungen auf. Kommen Sie wegen der Vögel und Pflanzen des wilden Ufers, bleiben Sie auf vorhandenen Wegen und beachten Sie die Schilder.
  tr: >-
    Yalıkavak yakınındaki Küdür Yarımadası’nın kuzeyine sokulan bu uzun, dar koyun antik Panormos’un yeri olduğu düşünülür. Yarımada kesin korunan doğal alan ve arkeolojik sittir; kıyılarında Akdeniz fokları ürer. Bakir kıyının kuşları ve bitkileri için gelin; mevcut yollardan ayrılmayın ve levhalara uyun.
  ru: >-
    Длинная узкая бухта вдаётся в северный берег полуострова Кюдюр близ Ялыкавака; здесь, как полагают, находился античный Панорм. Полуостров — строго охраняемый природный и археологический заповедник, у его берегов выводят потомство тюлени-монахи. Приезжайте ради птиц и растений дикого побережья, но держитесь дорог и следуйте указаниям на табличках.
  zh-Hans: >-
    一道狭长的海湾切入亚勒卡瓦克附近屈迪尔半岛的北侧，据推测是古代帕诺尔莫斯的所在地。半岛是受严格保护的自然保护区和考古遗址，沿岸有僧海豹繁殖。可来这片原生态海岸观鸟、看植物，但请只走现有道路并遵守告示。
sourceIds: [pleiades-panormos, wikipedia-kudur, lavanta-surroundings]
lastChecked: 2027-01-11
pictures: [kudur-inlet]
defaultVisitMinutes: 60
guidance:
  - kind: beach
    text:
      en: >-
        For an early-morning swim on the Küdür peninsula, try the cove called Arka Küdür: turn left after the Küdür mosque and follow Fok Caddesi. The whole area is windy, and the reserve’s rules may restrict access.
      de: >-
        Für ein Bad am frühen Morgen bietet sich auf der Halbinsel Küdür die Bucht Arka Küdür an: Biegen Sie nach der Küdür-Moschee links ab und folgen Sie der Fok Caddesi. Die ganze Gegend ist windig, und die Regeln des Reservats können den Zugang einschränken.
      tr: >-
        Küdür Yarımadası’nda sabah erken yüzmek için Arka Küdür koyunu deneyin: Küdür Camii’nden sonra sola dönüp Fok Caddesi’ni izleyin. Bölgenin tamamı rüzgârlıdır; koruma kuralları erişimi kısıtlayabilir.
      ru: >-
        Для купания ранним утром на полуострове Кюдюр подойдёт бухта Арка-Кюдюр: после мечети Кюдюр поверните налево и следуйте по улице Фок-Джаддеси. Во всей округе ветрено, а правила заповедника могут ограничивать доступ.
      zh-Hans: >-
        想在屈迪尔半岛晨泳，可去名为Arka Küdür的小海湾：过屈迪尔清真寺后左转，沿Fok Caddesi街前行。这一带风都比较大，保护区的规定也可能限制进入。
    sourceIds: [bodrumsseiten-yalikavak, wikipedia-kudur]
