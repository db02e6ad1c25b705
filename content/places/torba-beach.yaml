category: beach
areaId: torba
lat: 37.0846
lon: 27.4561
coordinateSource: >-
  Google Places export ChIJjXnfySxpvhQREHdF1R97SoU, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Torba Beach
  de: Strand von Torba
  tr: Torba Plajı
  ru: Пляж Торба
  zh-Hans: 托尔巴海滩
description:
  en: >-
    Only about 6 km from Bodrum, Torba is a quiet bay among pines and olives, with a fishing harbour, a few small hotels and newer resorts. Spend a restful day here and stay for a fish dinner. The remains of a Byzantine church stand near the shore to the east.
  de: >-
    Nur rund 6 km von Bodrum entfernt liegt Torba, eine stille Bucht zwischen Kiefern und Oliven mit Fischerhafen, einigen kleinen Hotels und neueren Resorts. Verbringen Sie hier einen erholsamen Tag und bleiben Sie zum Fischessen. Östlich stehen nahe dem Ufer die Reste einer byzantinischen Kirche.
  tr: >-
    Bodrum’a yalnızca 6 km kadar uzaklıktaki Torba, çam ve zeytinler arasında, balıkçı barınağı, birkaç küçük oteli ve yeni tatil tesisleri olan sakin bir koydur. Dinlenerek geçen bir günün ardından balık yemek için uygundur. Doğuda, kıyıya yakın bir Bizans kilisesinin kalıntıları bulunur.
  ru: >-
    Торба — тихая бухта среди сосен и олив всего в 6 км от Бодрума, с рыбацкой гаванью, несколькими небольшими отелями и новыми курортными комплексами. Она хороша для спокойного дня с рыбным ужином в конце. Восточнее, недалеко от берега, сохранились руины византийской церкви.
  zh-Hans: >-
    托尔巴距博德鲁姆仅约6公里，是松树与橄榄树环绕的宁静海湾，有一个渔港、几家小酒店和一些较新的度假村。这里适合悠闲地待上一天，再吃一顿海鲜晚餐。东侧近岸处有一座拜占庭教堂的遗迹。
sourceIds: [alaturka-torba, visitbodrum-torba]
lastChecked: 2027-01-11
pictures: [torba-beach]
defaultVisitMinutes: 90
guidance:
  - kind: beach
    text:
      en: >-
        The shore is pebbly and the water clear, well sheltered from wind and waves. Seafront restaurants run the beach in front of them by day. The Ministry of Culture and Tourism also opened a free-entry beach in Torba in 2023.
      de: >-
        Das Ufer ist kiesig, das Wasser klar und gut vor Wind und Wellen geschützt. Die Uferrestaurants bewirtschaften tagsüber den Strand vor ihrer Tür. Außerdem eröffnete das Ministerium für Kultur und Tourismus 2023 in Torba einen Strand mit freiem Eintritt.
      tr: >-
        Kıyı çakıllı, su berraktır; koy rüzgâra ve dalgaya karşı iyi korunur. Sahildeki restoranlar gündüz önlerinde plaj hizmeti verir. Kültür ve Turizm Bakanlığı da 2023’te Torba’da girişi ücretsiz bir plaj açmıştır.
      ru: >-
        Берег галечный, вода прозрачная и хорошо укрыта от ветра и волн. Днём прибрежные рестораны обслуживают пляж перед собой. Кроме того, в 2023 году Министерство культуры и туризма открыло в Торбе пляж с бесплатным входом.
      zh-Hans: >-
        岸边为卵石，海水清澈，很少受风浪影响。海滨餐厅白天经营各自门前的海滩。文化和旅游部还于2023年在托尔巴开设了一处免费入场的海滩。
    sourceIds: [gezeneren-peninsula, dieturkei-golturkbuku, visitbodrum-torba, haberturk-turkbuku-public-beach]
