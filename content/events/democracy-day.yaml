kind: holiday
title:
  en: Democracy and National Unity Day
  de: Tag der Demokratie und der nationalen Einheit
  tr: Demokrasi ve Millî Birlik Günü
  ru: День демократии и национального единства
  zh-Hans: 民主与民族团结日
description:
  en: >-
    The country commemorates the defeat of the 2016 coup attempt, and as on other public holidays only duty pharmacies open.
  de: >-
    Das Land erinnert an den gescheiterten Putschversuch von 2016, und wie an anderen Feiertagen öffnen nur Notdienstapotheken.
  tr: >-
    2016’daki darbe girişiminin bastırılması anılır; diğer resmî tatillerde olduğu gibi yalnızca nöbetçi eczaneler açıktır.
  ru: >-
    Страна вспоминает провал попытки переворота 2016 года; как и в другие праздники, работают только дежурные аптеки.
  zh-Hans: >-
    全国纪念挫败2016年的未遂政变；与其他公共假日一样，只有值班药店营业。
startDate: 2027-07-15
endDate: 2027-07-15
sourceIds: [date-holidays-package, python-holidays-package, road-less-traveled-holidays, sabah-holiday-pharmacies]
