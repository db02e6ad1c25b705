order: 5
section: transport
title:
  en: Taxis
  de: Taxis
  tr: Taksiler
  ru: Такси
  zh-Hans: 出租车
text:
  en: |-
    Licensed taxis are yellow, with a “Taksi” sign on the roof and a meter. Ranks work day and night all year, and you can also phone a rank or hail an empty cab.

    Fares are set locally and are higher than in Istanbul or Izmir. Ask for an estimate before a trip across the peninsula and see that the meter is running; visitors have been overcharged, particularly in unlicensed cars. Note the rank’s phone number for the journey back.
  de: |-
    Lizenzierte Taxis sind gelb und haben ein „Taksi“-Schild auf dem Dach sowie ein Taxameter. Die Stände sind das ganze Jahr Tag und Nacht besetzt; Sie können auch dort anrufen oder ein freies Taxi heranwinken.

    Die Tarife werden örtlich festgelegt und liegen höher als in Istanbul oder Izmir. Fragen Sie vor einer Fahrt über die Halbinsel nach dem ungefähren Preis und achten Sie darauf, dass das Taxameter läuft; Urlauber haben schon zu viel bezahlt, vor allem in Wagen ohne Lizenz. Notieren Sie für die Rückfahrt die Nummer des Stands.
  tr: |-
    Ruhsatlı taksiler sarıdır; tavanında “Taksi” levhası, içinde taksimetre bulunur. Duraklar yıl boyu gece gündüz çalışır; durağı arayabilir ya da boş bir taksiyi yoldan çevirebilirsiniz.

    Tarife yerel olarak belirlenir ve İstanbul ile İzmir’den yüksektir. Yarımadada uzun bir yola çıkmadan önce tahmini tutarı sorun ve taksimetrenin açık olduğuna bakın; özellikle korsan araçlarda turistlerden fazla ücret alındığı olmuştur. Dönüş için durağın numarasını not edin.
  ru: |-
    Лицензированные такси жёлтые, с табличкой «Taksi» на крыше и счётчиком. Стоянки работают круглосуточно весь год; можно также позвонить на стоянку или остановить свободную машину.

    Тарифы местные и выше, чем в Стамбуле или Измире. Перед поездкой через полуостров спросите примерную цену и проследите, чтобы счётчик был включён: с туристов, случалось, брали лишнее, особенно в машинах без лицензии. Запишите телефон стоянки для обратной дороги.
  zh-Hans: |-
    正规出租车为黄色，车顶有“Taksi”标志，车内装有计价器。出租车站全年昼夜服务，也可以打电话叫车或在路边拦空车。

    运价由当地制定，高于伊斯坦布尔和伊兹密尔。跨半岛出行前先问个大概价格，并确认司机已打表；曾有游客被多收费，尤其是乘坐无证车辆时。记下出租车站的电话，方便返程。
sourceIds: [enjoy-bodrum-taxi, sacit-aslan-taxis, yerini-ayir-transport]
