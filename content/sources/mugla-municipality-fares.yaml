title: Public transport fares (Muğla Metropolitan Municipality, in Turkish)
url: https://mugla.bel.tr/sayfa/yol-mesafe-ve-ucret-tarifeleri1
retrieved: 2027-01-11
publishedYear: 2022
