category: wellness
areaId: bodrum-town
lat: 37.0351
lon: 27.4379
coordinateSource: >-
  Google Places export ChIJN7yup2xsvhQRj0PfOGHNJMA, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Historic Bardakçı Hamam
  de: Historisches Bardakçı-Hamam
  tr: Tarihi Bardakçı Hamamı
  ru: Старинный хамам Бардакчи
  zh-Hans: 巴尔达克奇古浴室
aliases: [Turkish bath]
description:
  en: >-
    An old Turkish bath in Bodrum town, where an attendant scrubs you with a coarse mitt and then soaps and rinses you. It was described as mixed in 2016, so ask first if you would prefer separate bathing.
  de: >-
    Ein altes türkisches Bad in Bodrum, in dem man Sie mit einem rauen Handschuh abreibt, einseift und abspült. 2016 wurde es als gemischtes Bad beschrieben; fragen Sie vorher nach, wenn Sie lieber getrennt baden.
  tr: >-
    Bodrum merkezde, kese ve köpükle yıkandığınız eski bir Türk hamamı. 2016’da karma olduğu belirtilmişti; ayrı yıkanmayı tercih ediyorsanız önceden sorun.
  ru: >-
    Старая турецкая баня в Бодруме, где банщик растирает вас жёсткой рукавицей, а затем намыливает и ополаскивает. В 2016 году её описывали как общую для мужчин и женщин, поэтому уточните заранее, если предпочитаете раздельное посещение.
  zh-Hans: >-
    博德鲁姆城区的一座老土耳其浴室，技师会先用粗手套搓澡，再打泡沫冲洗。2016年有记述称这里男女混浴，如希望分开洗浴，请事先询问。
sourceIds: [gensert-hamam, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [wellness-hamam]
defaultVisitMinutes: 90
hoursText:
  en: >-
    Daily 08:00–22:00 in 2026. Hours can change with the season.
  de: >-
    Täglich 08:00–22:00 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Her gün 08:00–22:00 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    Ежедневно 08:00–22:00, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    每天 08:00–22:00（2026年信息）。营业时间可能随季节调整。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '08:00', closes: '22:00' }
