title:
  en: Bodrum Halikarnas Granfondo
  de: Bodrum Halikarnas Granfondo
  tr: Bodrum Halikarnas Granfondo
  ru: Велогонка Bodrum Halikarnas Granfondo
  zh-Hans: Bodrum Halikarnas Granfondo 自行车赛
description:
  en: >-
    A road cycling race with courses of 56 and 103 km east of town. The sixth was scheduled for 5 April 2026.
  de: >-
    Ein Straßenradrennen mit Strecken von 56 und 103 km östlich der Stadt. Die sechste Ausgabe war für den 5. April 2026 angesetzt.
  tr: >-
    Şehrin doğusunda 56 ve 103 km’lik parkurlarda koşulan yol bisikleti yarışı. Altıncısı 5 Nisan 2026 için planlanmıştı.
  ru: >-
    Шоссейная велогонка с дистанциями 56 и 103 км к востоку от города. Шестая по счёту была назначена на 5 апреля 2026 года.
  zh-Hans: >-
    在城东举行的公路自行车赛，设56公里和103公里两条赛道。第六届定于2026年4月5日。
venue:
  en: Bodrum, Yalıçiftlik and Mumcular
  de: Bodrum, Yalıçiftlik und Mumcular
  tr: Bodrum, Yalıçiftlik ve Mumcular
  ru: Бодрум, Ялычифтлик и Мумджулар
  zh-Hans: 博德鲁姆、亚勒奇夫特利克和穆姆朱拉尔
usualMonths: [4]
sourceIds: [hamle-granfondo]
