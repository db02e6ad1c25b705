category: restaurant
areaId: gumusluk
lat: 37.0594
lon: 27.2361
coordinateSource: >-
  Google Places export ChIJNcwJIKJ1vhQRx77eJ4VuNp8, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Limon Gümüşlük
  de: Limon Gümüşlük
  tr: Limon Gümüşlük
  ru: Limon Gümüşlük
  zh-Hans: Limon Gümüşlük
aliases: [Limon Cafe]
description:
  en: >-
    Mismatched tables and sofas are scattered through a hillside garden of olive and citrus trees above ancient Myndos. People come for meze, such as stuffed courgette flowers, and for the sun setting behind the islands. Arrive about an hour before sunset. All seating is outdoors, so check that it is open outside summer.
  de: >-
    Bunt zusammengewürfelte Tische und Sofas verteilen sich in einem Hanggarten mit Oliven- und Zitrusbäumen oberhalb des antiken Myndos. Man kommt wegen der Meze, etwa gefüllter Zucchiniblüten, und wegen der Sonne, die hinter den Inseln versinkt. Seien Sie etwa eine Stunde vor Sonnenuntergang da. Alle Plätze liegen im Freien; fragen Sie außerhalb des Sommers nach, ob geöffnet ist.
  tr: >-
    Birbirine benzemeyen masalar ve kanepeler, antik Myndos’un üstündeki yamaçta zeytin ve narenciye ağaçlı bir bahçeye dağılmış. Buraya kabak çiçeği dolması gibi mezeler ve adaların ardında batan güneş için gelinir. Gün batımından yaklaşık bir saat önce gelin. Bütün masalar açık havada olduğundan yaz dışında açık olup olmadığını sorun.
  ru: >-
    Разномастные столы и диваны расставлены в саду с оливами и цитрусами на склоне над древним Миндом. Сюда приходят ради мезе, например фаршированных цветков кабачка, и ради солнца, садящегося за острова. Приезжайте примерно за час до заката. Все места под открытым небом, поэтому вне летнего сезона уточняйте, открыт ли ресторан.
  zh-Hans: >-
    各式各样的桌子和沙发散放在明多斯古城上方的山坡花园里，四周是橄榄树和柑橘树。人们为酿西葫芦花等前菜而来，也为看夕阳落到岛屿背后。建议在日落前约一小时到达。座位全在户外，夏季以外请先确认是否营业。
sourceIds: [mr-food-and-travel-limon, redheads-adventures-limon]
lastChecked: 2027-01-11
pictures: [restaurant-garden]
defaultVisitMinutes: 120
