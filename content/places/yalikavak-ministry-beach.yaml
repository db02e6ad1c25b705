category: beach
areaId: yalikavak
lat: 37.1185
lon: 27.3189
coordinateSource: >-
  Google Places export ChIJYw5lJXJxvhQRaukq2dbXAes, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Yalıkavak Ministry Public Beach
  de: Ministeriumsstrand Yalıkavak
  tr: Kültür ve Turizm Bakanlığı Yalıkavak Halk Plajı
  ru: Пляж Министерства культуры и туризма в Ялыкаваке
  zh-Hans: 亚勒卡瓦克文化和旅游部公共海滩
aliases: [Yalıkavak Ücretsiz Girişli Halk Plajı]
description:
  en: >-
    The Ministry of Culture and Tourism opened this free-entry beach in 2025, its fourth in Bodrum after İçmeler, Torba and Türkbükü. It is meant for people who want a managed beach without paying beach-club prices.
  de: >-
    Das Ministerium für Kultur und Tourismus eröffnete diesen Strand mit freiem Eintritt 2025, als vierten in Bodrum nach İçmeler, Torba und Türkbükü. Er ist für alle gedacht, die einen bewirtschafteten Strand möchten, ohne Beachclub-Preise zu zahlen.
  tr: >-
    Kültür ve Turizm Bakanlığı, girişi ücretsiz olan bu plajı 2025’te açtı; İçmeler, Torba ve Türkbükü’nden sonra Bodrum’daki dördüncü plajıdır. Plaj kulübü fiyatı ödemeden düzenli bir plaj isteyenler için düşünülmüştür.
  ru: >-
    Министерство культуры и туризма открыло этот пляж с бесплатным входом в 2025 году; он стал четвёртым в Бодруме после Ичмелера, Торбы и Тюркбюкю. Он рассчитан на тех, кому нужен благоустроенный берег без цен пляжного клуба.
  zh-Hans: >-
    文化和旅游部于2025年开放了这片免费入场的海滩，是继伊奇梅莱尔、托尔巴和图尔克布库之后在博德鲁姆开设的第四处。它面向想要有人管理的海滩、又不愿支付海滩俱乐部价格的游客。
sourceIds: [ekonomim-ministry-beaches, internethaber-ministry-beaches, sabah-ministry-beaches]
lastChecked: 2027-01-11
pictures: [yalikavak-ministry-beach]
defaultVisitMinutes: 150
priceText:
  en: >-
    Entry was free in 2025. The ministry’s beaches charge for extra services (2024).
  de: >-
    Der Eintritt war 2025 frei. Zusatzleistungen kosten an den Stränden des Ministeriums extra (2024).
  tr: >-
    2025’te giriş ücretsizdi. Bakanlık plajlarında ek hizmetler ücretlidir (2024).
  ru: >-
    В 2025 году вход был бесплатным. Дополнительные услуги на пляжах министерства платные (2024).
  zh-Hans: >-
    2025年免费入场。该部海滩的附加服务另行收费（2024年）。
facilities:
  - type: accessibleEntry
    verified: false
guidance:
  - kind: beach
    text:
      en: >-
        The ministry designs its beaches for disabled visitors and families, but check on arrival what this one provides. Its first summer drew large numbers, so come early in high season.
      de: >-
        Das Ministerium legt seine Strände für Menschen mit Behinderung und Familien aus; prüfen Sie aber vor Ort, was dieser bietet. Schon im ersten Sommer war der Andrang groß, kommen Sie in der Hochsaison also früh.
      tr: >-
        Bakanlık plajlarını engelli ziyaretçileri ve aileleri gözeterek tasarlar; yine de burada nelerin sunulduğunu vardığınızda kontrol edin. İlk yazında yoğun ilgi gördü; yüksek sezonda erken gelin.
      ru: >-
        Министерство обустраивает свои пляжи с расчётом на людей с инвалидностью и семьи, но что есть именно здесь, уточните на месте. В первое же лето посетителей было много, поэтому в высокий сезон приезжайте пораньше.
      zh-Hans: >-
        该部的海滩在设计上顾及残障人士和家庭，但此处具体有哪些设施，请到场确认。开放的第一个夏天游客就很多，旺季请早到。
    sourceIds: [internethaber-ministry-beaches, sabah-ministry-beaches, ekonomim-ministry-beaches]
