kind: holiday
title:
  en: Labour and Solidarity Day
  de: Tag der Arbeit und Solidarität
  tr: Emek ve Dayanışma Günü
  ru: День труда и солидарности
  zh-Hans: 劳动与团结日
description:
  en: >-
    Public offices and post offices close, and people spend the day at rallies or family picnics.
  de: >-
    Behörden und Postämter schließen, und man verbringt den Tag auf Kundgebungen oder beim Familienpicknick.
  tr: >-
    Resmî daireler ve postaneler kapanır; gün mitinglerde ya da aile pikniklerinde geçirilir.
  ru: >-
    Учреждения и почта закрыты, а люди идут на митинги или устраивают семейные пикники.
  zh-Hans: >-
    政府机构和邮局关闭，人们或参加集会，或与家人野餐。
startDate: 2027-05-01
endDate: 2027-05-01
sourceIds: [date-holidays-package, python-holidays-package, turkish-connextions-dates]
