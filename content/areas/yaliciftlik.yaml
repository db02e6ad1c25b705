name:
  en: Yalıçiftlik
  de: Yalıçiftlik
  tr: Yalıçiftlik
  ru: Ялычифтлик
  zh-Hans: 亚勒奇夫特利克
lat: 36.9928
lon: 27.5292
coordinateSource: >-
  Approximate, no named record found: shore beside Global Fishing Watch anchorage 14be6a8b; the identification as Yalıçiftlik is inferred
