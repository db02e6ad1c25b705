name:
  en: Bitez
  de: Bitez
  tr: Bitez
  ru: Битез
  zh-Hans: 比泰兹
lat: 37.0327
lon: 27.3782
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt
guidance:
  - kind: transport
    text:
      en: >-
        Minibuses (dolmuş) run from Bodrum, 5–7 km away. The old village lies inland, so ask for the beach (sahil). Drivers can usually find parking, and day boats from Bodrum also call here.
      de: >-
        Minibusse (Dolmuş) fahren ab Bodrum, das 5–7 km entfernt ist. Das alte Dorf liegt landeinwärts, fragen Sie also nach dem Strand (sahil). Mit dem Auto finden Sie meist einen Parkplatz; auch Ausflugsboote aus Bodrum legen hier an.
      tr: >-
        5–7 km uzaklıktaki Bodrum’dan dolmuş çalışır. Eski köy içeride kaldığından sahile gideceğinizi söyleyin. Araçla gelenler genellikle park yeri bulur; Bodrum’dan kalkan günlük tekneler de buraya uğrar.
      ru: >-
        Из Бодрума (5–7 км) ходят маршрутки (долмуши). Старая деревня стоит вдали от моря, поэтому спрашивайте пляж (sahil). Место для машины обычно находится; заходят сюда и прогулочные лодки из Бодрума.
      zh-Hans: >-
        从5至7公里外的博德鲁姆有小巴（dolmuş）前往。老村在内陆，请说明要去海边（sahil）。自驾通常能找到停车位，博德鲁姆的一日游船也会在此停靠。
    sourceIds: [reisen-experten-bitez, world-travel-guide-beaches, reiseberichte-online-bodrum, gezivalizi-bitez]
