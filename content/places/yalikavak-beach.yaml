category: beach
areaId: yalikavak
lat: 37.1139
lon: 27.2928
coordinateSource: >-
  Google Places export ChIJudEDCxVxvhQRyeydNG7I_m0, github.com/anilaybakan-cyber/sehir_kesif/blob/bfd231f8604adc7a856f000277eb5cbfd71c9fd7/assets/cities/bodrum.json
coordinateLicense: unlicensed
name:
  en: Yalıkavak Public Beach
  de: Öffentlicher Strand Yalıkavak
  tr: Yalıkavak Halk Plajı
  ru: Общественный пляж Ялыкавака
  zh-Hans: 亚勒卡瓦克公共海滩
description:
  en: >-
    This public beach lies just north of the centre of Yalıkavak, a former fishing and sponge-diving village that now has a large marina. The town’s shore is an easy-going choice for families. Late in the day it is a good place to wait for the sunset.
  de: >-
    Dieser öffentliche Strand liegt gleich nördlich des Zentrums von Yalıkavak, einem früheren Fischer- und Schwammtaucherdorf, das heute eine große Marina hat. Das Ufer des Ortes ist eine entspannte Wahl für Familien. Am späten Tag lässt sich hier gut auf den Sonnenuntergang warten.
  tr: >-
    Bu halk plajı, bugün büyük bir marinası olan eski balıkçı ve süngerci köyü Yalıkavak’ın merkezinin hemen kuzeyindedir. Kasabanın kıyısı aileler için rahat bir seçenektir. Akşamüstü gün batımını beklemek için iyi bir yerdir.
  ru: >-
    Этот общественный пляж находится чуть севернее центра Ялыкавака, бывшей деревни рыбаков и ловцов губок, где теперь есть большая марина. Городской берег хорош для спокойного семейного отдыха. Под вечер здесь приятно дождаться заката.
  zh-Hans: >-
    这片公共海滩位于亚勒卡瓦克镇中心以北不远处；小镇昔日以捕鱼和采海绵为生，如今拥有大型游艇码头。镇上的海滨气氛轻松，适合家庭。傍晚时分，这里是等候日落的好地方。
sourceIds: [turkish-travel-blog-yalikavak, salamander-towns]
lastChecked: 2027-01-11
pictures: [yalikavak-beach]
defaultVisitMinutes: 90
facilities:
  - type: sunbeds
    verified: false
guidance:
  - kind: beach
    text:
      en: >-
        The town’s beaches are narrow strips of sand with shallow water, in the windiest corner of the peninsula. Along the central promenade, bars and restaurants lend loungers to customers. The beach clubs across the bay charge for theirs.
      de: >-
        Die Strände des Ortes sind schmale Sandstreifen mit flachem Wasser, in der windigsten Ecke der Halbinsel. An der zentralen Promenade überlassen Bars und Restaurants ihren Gästen die Liegen. Die Beachclubs auf der anderen Seite der Bucht verlangen dafür Geld.
      tr: >-
        Kasabanın plajları, yarımadanın en rüzgârlı köşesinde, denizi sığ, dar kum şeritleridir. Merkezdeki sahil yolunda bar ve restoranlar şezlonglarını müşterilerine ücretsiz kullandırır. Koyun karşı yakasındaki plaj kulüpleri ise ücret alır.
      ru: >-
        Городские пляжи — узкие полосы песка с мелководьем в самом ветреном уголке полуострова. На центральной набережной бары и рестораны бесплатно дают шезлонги посетителям. Пляжные клубы на другой стороне бухты берут за них плату.
      zh-Hans: >-
        镇上的海滩都是狭窄的沙带，水浅，地处半岛风最大的一角。中心步道沿线的酒吧和餐厅向顾客免费提供躺椅，海湾对面的海滩俱乐部则要收费。
    sourceIds: [turkish-travel-blog-yalikavak, bodrumsseiten-yalikavak]
