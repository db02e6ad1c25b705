title: Bodrum businesses and their opening hours (Şehir Keşif, on GitHub)
url: https://github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
retrieved: 2027-01-11
publishedYear: 2026
