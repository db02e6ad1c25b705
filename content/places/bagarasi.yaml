category: restaurant
areaId: bitez
lat: 37.0344
lon: 27.3833
coordinateSource: >-
  Michelin Guide row "Bağarası", github.com/ngshiheng/michelin-my-maps/blob/8a15f50a42fe7dc2b81a4fce592c45bbc80cd2e1/data/michelin_my_maps.csv
coordinateLicense: unlicensed
name:
  en: Bağarası
  de: Bağarası
  tr: Bağarası
  ru: Bağarası
  zh-Hans: Bağarası
description:
  en: >-
    At this relaxed Bib Gourmand restaurant in Bitez you pick meze from a counter whose selection keeps changing. The house dishes are crisp fried mantı with yoghurt and, for dessert, candied artichoke with milk ice cream. Portions come in different sizes, so two people can try a good many.
  de: >-
    In diesem entspannten Bib-Gourmand-Restaurant in Bitez wählen Sie Meze an einer Theke mit wechselndem Angebot. Spezialitäten sind knusprig frittierte Mantı mit Joghurt und zum Dessert kandierte Artischocke mit Milcheis. Es gibt verschiedene Portionsgrößen, sodass man auch zu zweit vieles probieren kann.
  tr: >-
    Bitez’deki bu rahat Bib Gourmand restoranında mezeleri, çeşitleri sık değişen dolaptan seçersiniz. Mekânın imza tabakları yoğurtlu çıtır mantı ile sütlü dondurma eşliğindeki enginar tatlısıdır. Porsiyon boyu seçilebildiği için iki kişi de pek çok şey tadabilir.
  ru: >-
    В этом непринуждённом ресторане в Битезе с отметкой «Биб Гурман» мезе выбирают у витрины, где ассортимент постоянно меняется. Фирменные блюда — хрустящие жареные манты с йогуртом и засахаренный артишок с молочным мороженым на десерт. Размер порций можно выбрать, так что даже вдвоём удастся попробовать многое.
  zh-Hans: >-
    这家位于比泰兹的必比登餐厅气氛轻松，前菜在柜台挑选，品种经常更换。招牌菜是配酸奶的脆炸土耳其饺子，甜点则是糖渍洋蓟配牛奶冰淇淋。分量可选，两个人也能尝到不少菜。
sourceIds: [michelin-bagarasi]
lastChecked: 2027-01-11
pictures: [restaurant-garden]
defaultVisitMinutes: 90
phone: '+90 252 363 76 93'
priceText:
  en: >-
    Michelin price band 2 of 4 in January 2027.
  de: >-
    Michelin-Preisklasse 2 von 4 im Januar 2027.
  tr: >-
    Ocak 2027’de Michelin fiyat düzeyi: 4 üzerinden 2.
  ru: >-
    Ценовая категория Michelin в январе 2027 года: 2 из 4.
  zh-Hans: >-
    2027年1月米其林价位：第2档（共4档，第4档最高）。
