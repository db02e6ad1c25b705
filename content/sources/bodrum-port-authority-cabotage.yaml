title: 1 July, Maritime and Cabotage Day (Bodrum Port Authority, in Turkish)
url: https://bodrumliman.uab.gov.tr/duyurular/yurtdisi-duzenli-sefer-yapan-feribotlarin-sefer-saat-bildirimleri
retrieved: 2027-01-11
