order: 2
title:
  en: Gümüşlük and Myndos
  de: Gümüşlük und Myndos
  tr: Gümüşlük ve Myndos
  ru: Гюмюшлюк и Минд
  zh-Hans: 居米什吕克与明多斯
description:
  en: >-
    A slow late afternoon in a fishing village built over an ancient city. Follow the harbour, look for the walls of Myndos among the fields, swim off the small beach and end with dinner in the olive gardens at Sia Eli. The paths are stony, so bring proper shoes as well as a towel, and reserve your table beforehand. The times are for long summer evenings; from October to March, start an hour earlier to stay in daylight.
  de: >-
    Ein gemächlicher Spätnachmittag in einem Fischerdorf, das über einer antiken Stadt liegt. Folgen Sie dem Hafen, suchen Sie zwischen den Feldern die Mauern von Myndos, baden Sie am kleinen Strand und essen Sie zum Abschluss in den Olivengärten des Sia Eli. Die Wege sind steinig: Nehmen Sie außer dem Handtuch feste Schuhe mit und reservieren Sie vorab einen Tisch. Die Zeiten gelten für lange Sommerabende; starten Sie von Oktober bis März eine Stunde früher, um bei Tageslicht unterwegs zu sein.
  tr: >-
    Antik bir kentin üzerine kurulmuş balıkçı köyünde telaşsız bir akşamüstü. Liman boyunca yürüyün, tarlaların arasında Myndos’un surlarını arayın, küçük plajda denize girin ve günü Sia Eli’nin zeytinliğinde akşam yemeğiyle bitirin. Patikalar taşlıdır; havlunun yanında sağlam ayakkabı da alın, masanızı önceden ayırtın. Saatler uzun yaz akşamlarına göredir; karanlığa kalmamak için ekimden marta kadar bir saat erken başlayın.
  ru: >-
    Неспешный вечер в рыбацкой деревне, выросшей на месте античного города. Пройдите вдоль гавани, отыщите среди полей стены Минда, искупайтесь на маленьком пляже и поужинайте в оливковом саду Sia Eli. Тропы каменистые, поэтому кроме полотенца возьмите крепкую обувь, а столик закажите заранее. Время рассчитано на долгие летние вечера; с октября по март выходите на час раньше, чтобы успеть засветло.
  zh-Hans: >-
    在建于古城之上的渔村，悠闲地度过傍晚。沿港湾散步，到田野间寻找明多斯的城墙，在小海滩游泳，最后去 Sia Eli 的橄榄园吃晚餐。小路多石，除了毛巾，还请带上结实的鞋，并提前订位。时间按昼长的夏季安排；10月至次年3月请提早一小时出发，以免天黑。
picture: route-gumusluk-and-myndos
startAreaId: gumusluk
startTime: '16:30'
mode: walk
stops:
  - placeId: gumusluk-harbour
    visitMinutes: 20
  - placeId: myndos
    visitMinutes: 55
  - placeId: gumusluk-beach
    visitMinutes: 55
  - placeId: sia-eli
    visitMinutes: 80
