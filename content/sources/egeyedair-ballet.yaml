title: Bodrum Kalesi'nde bale şöleni başlıyor
url: https://www.egeyedair.com/bodrum-kalesi-nde-bale-soleni-basliyor/35793
retrieved: 2027-01-11
publishedYear: 2025
