category: viewpoint
areaId: yalikavak
lat: 37.0873
lon: 27.3217
coordinateSource: >-
  Google Places export ChIJ3YaEO4dxvhQR0y-Zc1xPQ3Y, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Yalıkavak Windmills
  de: Windmühlen von Yalıkavak
  tr: Yalıkavak Yel Değirmenleri
  ru: Ветряные мельницы Ялыкавака
  zh-Hans: 亚勒卡瓦克风车
description:
  en: >-
    A few old mills stand on the windy hilltop where the road from Bodrum first looks down on Yalıkavak and its bay. One, built in 1850, has been restored. Viewing platforms beside the winding road make it an easy stop of a few minutes.
  de: >-
    Ein paar alte Mühlen stehen auf der windigen Kuppe, von der die Straße aus Bodrum zum ersten Mal auf Yalıkavak und seine Bucht blickt. Eine davon, 1850 erbaut, wurde restauriert. Aussichtsplattformen an der kurvigen Straße bieten sich für einen kurzen Halt an.
  tr: >-
    Bodrum’dan gelen yolun Yalıkavak’ı ve koyunu ilk kez gördüğü rüzgârlı tepede birkaç eski değirmen durur. 1850’de yapılmış olanı restore edilmiştir. Virajlı yolun kenarındaki seyir terasları birkaç dakikalık bir mola için idealdir.
  ru: >-
    Несколько старых мельниц стоят на ветреном перевале, откуда с дороги из Бодрума впервые открывается Ялыкавак с его заливом. Одну из них, построенную в 1850 году, отреставрировали. На смотровых площадках у извилистой дороги удобно остановиться на несколько минут.
  zh-Hans: >-
    几座老风车立在多风的山顶，从博德鲁姆驶来，在这里第一次俯瞰到亚勒卡瓦克和它的海湾。其中建于1850年的一座已经修复。盘山公路旁设有观景台，方便停留几分钟。
sourceIds: [dstercume-yalikavak, cekiste-windmills]
lastChecked: 2027-01-11
pictures: [yalikavak-windmills]
defaultVisitMinutes: 15
