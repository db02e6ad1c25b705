title: The ballet festival opens in Bodrum Castle (Ege’ye Dair, in Turkish)
url: https://www.egeyedair.com/bodrum-kalesi-nde-bale-soleni-basliyor/35793
retrieved: 2027-01-11
publishedYear: 2025
