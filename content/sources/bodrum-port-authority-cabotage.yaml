title: 1 Temmuz Denizcilik ve Kabotaj Bayramı (Bodrum Bölge Liman Başkanlığı)
url: https://bodrumliman.uab.gov.tr/duyurular/yurtdisi-duzenli-sefer-yapan-feribotlarin-sefer-saat-bildirimleri
retrieved: 2027-01-11
