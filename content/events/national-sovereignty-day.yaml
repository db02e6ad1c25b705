kind: holiday
title:
  en: National Sovereignty and Children’s Day
  de: Tag der nationalen Souveränität und des Kindes
  tr: Ulusal Egemenlik ve Çocuk Bayramı
  ru: День национального суверенитета и детей
  zh-Hans: 国家主权与儿童节
description:
  en: >-
    Children take the stage at festivals across the country, while schools, public offices and many businesses close.
  de: >-
    Im ganzen Land stehen Kinder bei Festen im Mittelpunkt, während Schulen, Behörden und viele Betriebe schließen.
  tr: >-
    Ülke genelindeki şenliklerde sahne çocuklarındır; okullar, resmî daireler ve birçok iş yeri kapalıdır.
  ru: >-
    По всей стране проходят детские праздники, а школы, учреждения и многие предприятия закрыты.
  zh-Hans: >-
    全国各地举办以儿童为主角的庆祝活动，学校、政府机构和许多商家关闭。
startDate: 2027-04-23
endDate: 2027-04-23
sourceIds: [date-holidays-package, python-holidays-package, turkish-connextions-dates]
