name:
  en: Torba
  de: Torba
  tr: Torba
  ru: Торба
  zh-Hans: 托尔巴
lat: 37.0846
lon: 27.4561
coordinateSource: >-
  Google Places export, record "Torba Plajı", github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
guidance:
  - kind: transport
    text:
      en: >-
        A regular minibus runs from Bodrum in summer; the trip is 6–8 km. The intercity bus terminal is also in Torba, but up at the main-road junction rather than by the sea. Drivers arriving on the peninsula turn off before the town traffic begins.
      de: >-
        Im Sommer fährt regelmäßig ein Minibus ab Bodrum; die Strecke misst 6–8 km. Auch der Fernbusbahnhof liegt in Torba, allerdings oben an der Hauptstraßenkreuzung und nicht am Meer. Wer mit dem Auto auf die Halbinsel kommt, biegt ab, bevor der Stadtverkehr beginnt.
      tr: >-
        Yazın Bodrum’dan düzenli dolmuş çalışır; yol 6–8 km’dir. Şehirlerarası otogar da Torba’dadır, ancak deniz kenarında değil, ana yol kavşağındadır. Yarımadaya araçla gelenler şehir trafiğine girmeden buraya sapabilir.
      ru: >-
        Летом из Бодрума регулярно ходит маршрутка; ехать 6–8 км. Междугородний автовокзал тоже находится в Торбе, но у развязки на шоссе, а не у моря. Въезжая на полуостров на машине, вы свернёте сюда ещё до городских пробок.
      zh-Hans: >-
        夏季有小巴定期从博德鲁姆开来，路程6至8公里。长途汽车站也在托尔巴，但位于主干道路口，而不在海边。自驾进入半岛时，可在遇到城区车流之前拐入。
    sourceIds: [visitbodrum-torba, scribd-turkish-waters-pilot, wikivoyage-gumusluk]
