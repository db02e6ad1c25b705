name:
  en: Torba
  de: Torba
  tr: Torba
  ru: Торба
  zh-Hans: 托尔巴
lat: 37.0846
lon: 27.4561
coordinateSource: >-
  Google Places export, record "Torba Plajı", github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
