title: Toplu taşıma ücret tarifesi (Muğla Büyükşehir Belediyesi)
url: https://mugla.bel.tr/sayfa/yol-mesafe-ve-ucret-tarifeleri1
retrieved: 2027-01-11
publishedYear: 2022
