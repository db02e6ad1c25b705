category: hotel
areaId: bitez
lat: 37.0289
lon: 27.391
coordinateSource: >-
  Google Places export ChIJi1RysUtsvhQR-Vso6pE_bpE, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Doria Hotel Bodrum
  de: Doria Hotel Bodrum
  tr: Doria Hotel Bodrum
  ru: Doria Hotel Bodrum
  zh-Hans: Doria Hotel Bodrum
description:
  en: >-
    Five stars and 92 rooms in the Gündönümü quarter, on the Gümbet side of Bitez. Rooms cost far less than at the peninsula’s big-name resorts (2026).
  de: >-
    Fünf Sterne und 92 Zimmer im Viertel Gündönümü, auf der Gümbet zugewandten Seite von Bitez. Im August 2026 lag der Preis deutlich unter dem der namhaften Resorts der Halbinsel.
  tr: >-
    Bitez’in Gümbet tarafındaki Gündönümü mevkiinde beş yıldızlı, 92 odalı bir otel. Ağustos 2026’da fiyatı, yarımadanın ünlü tatil köylerinin epey altındaydı.
  ru: >-
    Пять звёзд и 92 номера в квартале Гюндёнюмю, в той части Битеза, что ближе к Гюмбету. В августе 2026 года цена была заметно ниже, чем на именитых курортах полуострова.
  zh-Hans: >-
    五星级酒店，有92间客房，位于比泰兹靠古姆贝特一侧的 Gündönümü 街区。2026年8月的报价远低于半岛上的知名度假酒店。
sourceIds: [bodrum-otel-register, bodrum-otel-listings]
lastChecked: 2027-01-11
pictures: [hotel-balcony]
defaultVisitMinutes: 60
phone: '+90 252 311 10 20'
priceText:
  en: >-
    About US$170 for a room in a search made in August 2026. Rates vary with date and room.
  de: >-
    Etwa 170 US-Dollar für ein Zimmer bei einer Suche im August 2026. Die Preise hängen von Datum und Zimmer ab.
  tr: >-
    Ağustos 2026’da yapılan bir aramada oda fiyatı yaklaşık 170 ABD dolarıydı. Fiyatlar tarihe ve odaya göre değişir.
  ru: >-
    Около 170 долларов США за номер при поиске в августе 2026 года. Цена зависит от дат и номера.
  zh-Hans: >-
    2026年8月查询到的房价约为170美元。价格因日期和房型而异。
