name:
  en: Akyarlar
  de: Akyarlar
  tr: Akyarlar
  ru: Акьярлар
  zh-Hans: 阿克亚尔拉尔
lat: 36.9675
lon: 27.2908
coordinateSource: >-
  GeoNames, github.com/symerio/postal-codes-data/blob/HEAD/data/geonames/TR.txt
guidance:
  - kind: transport
    text:
      en: >-
        Akyarlar is about 22 km from Bodrum, on the coast road that runs from Ortakent past Kargı and Bağla to Turgutreis. Minibuses from central Bodrum serve nearly every village. Ask at the station which one passes your bay, and when the last one returns.
      de: >-
        Akyarlar liegt rund 22 km von Bodrum an der Küstenstraße, die von Ortakent über Kargı und Bağla nach Turgutreis führt. Minibusse fahren vom Zentrum Bodrums in fast jedes Dorf. Fragen Sie an der Station, welcher an Ihrer Bucht vorbeikommt und wann der letzte zurückfährt.
      tr: >-
        Akyarlar, Bodrum’a yaklaşık 22 km uzaklıkta, Ortakent’ten Kargı ve Bağla üzerinden Turgutreis’e giden sahil yolundadır. Bodrum merkezinden hemen her köye dolmuş vardır. Durakta hangisinin gideceğiniz koydan geçtiğini ve son dönüş saatini sorun.
      ru: >-
        Акьярлар находится примерно в 22 км от Бодрума, на прибрежной дороге из Ортакента через Каргы и Баглу в Тургутрейс. Маршрутки из центра Бодрума ходят почти во все деревни. Спросите на станции, какая проезжает вашу бухту и когда идёт последняя обратно.
      zh-Hans: >-
        阿克亚尔拉尔距博德鲁姆约22公里，位于从奥塔肯特经卡尔格、巴拉通往图尔古特雷斯的沿海公路上。博德鲁姆市中心的小巴几乎通达每个村庄。请在车站问清哪一班经过您要去的海湾，以及末班返程时间。
    sourceIds: [peninsula-guide-akyarlar, visitbodrum-torba, enjoy-bodrum-bus]
