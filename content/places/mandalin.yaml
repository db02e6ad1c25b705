category: nightlife
areaId: bodrum-town
lat: 37.0329
lon: 27.4308
coordinateSource: >-
  Google Places export ChIJsWAj8kFsvhQRHj1S9yF8C6Q, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Mandalin
  de: Mandalin
  tr: Mandalin
  ru: Mandalin
  zh-Hans: Mandalin
description:
  en: >-
    Cover bands and rock and blues musicians play late at this club in the bazaar quarter, so close to the sea that waves sometimes hit the wall. Friday and Saturday are the regular nights; check the programme for any other.
  de: >-
    Coverbands, Rock- und Bluesmusiker spielen bis spät in diesem Club im Basarviertel, so nah am Meer, dass die Wellen manchmal an die Mauer schlagen. Regulär ist freitags und samstags geöffnet; prüfen Sie für andere Abende das Programm.
  tr: >-
    Çarşının içindeki bu kulüpte cover grupları, rock ve blues müzisyenleri geç saate kadar çalar; deniz o kadar yakındır ki dalgalar bazen duvara vurur. Düzenli olarak cuma ve cumartesi açıktır; diğer geceler için programa bakın.
  ru: >-
    В этом клубе в базарном квартале допоздна играют кавер-группы, рок- и блюз-музыканты, а море так близко, что волны порой бьют в стену. Обычно он открыт по пятницам и субботам; в другие дни проверьте афишу.
  zh-Hans: >-
    这家俱乐部位于巴扎街区，翻唱乐队和摇滚、布鲁斯乐手会演到深夜；它紧贴大海，浪花有时会拍上外墙。周五和周六固定营业，其他日子请先查看演出安排。
sourceIds: [yerini-ayir-nightlife, sehir-kesif-listings]
lastChecked: 2027-01-11
pictures: [nightlife-live-music]
defaultVisitMinutes: 150
hoursText:
  en: >-
    Friday and Saturday 22:00–04:00 in 2026. Hours can change with the season.
  de: >-
    Freitag und Samstag 22:00–04:00 Uhr, Stand 2026. Die Zeiten können sich mit der Saison ändern.
  tr: >-
    Cuma ve cumartesi 22:00–04:00 (2026 bilgisi). Saatler mevsime göre değişebilir.
  ru: >-
    В пятницу и субботу 22:00–04:00, по данным 2026 года. Часы могут меняться по сезонам.
  zh-Hans: >-
    周五和周六 22:00–04:00（2026年信息）。营业时间可能随季节调整。
openingHours:
  sourceId: sehir-kesif-listings
  periods:
    - { opens: '22:00', closes: '04:00', weekdays: [friday, saturday] }
