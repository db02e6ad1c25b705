order: 1
section: emergency
title:
  en: Emergency number 112
  de: Notruf 112
  tr: Acil çağrı numarası 112
  ru: Экстренный номер 112
  zh-Hans: 紧急电话112
text:
  en: |-
    Dial 112 for an ambulance, the police, the gendarmerie, the fire brigade or the coast guard, and to report a forest fire. It has been the single emergency number for all of Türkiye since 2021.

    Calls are answered day and night, in Turkish and four foreign languages.
  de: |-
    Wählen Sie die 112 für Rettungsdienst, Polizei, Gendarmerie, Feuerwehr und Küstenwache und um einen Waldbrand zu melden. Seit 2021 ist sie die einheitliche Notrufnummer für die ganze Türkei.

    Anrufe werden Tag und Nacht angenommen, auf Türkisch und in vier Fremdsprachen.
  tr: |-
    Ambulans, polis, jandarma, itfaiye ve sahil güvenlik için, ayrıca orman yangını ihbarında 112’yi arayın. 2021’den beri tüm Türkiye’de tek acil çağrı numarasıdır.

    Çağrılar gece gündüz, Türkçe ve dört yabancı dilde yanıtlanır.
  ru: |-
    Звоните 112, чтобы вызвать скорую помощь, полицию, жандармерию, пожарных или береговую охрану, а также чтобы сообщить о лесном пожаре. С 2021 года это единый экстренный номер по всей Турции.

    Звонки принимают круглосуточно на турецком и четырёх иностранных языках.
  zh-Hans: |-
    呼叫救护车、警察、宪兵、消防或海岸警卫队，以及报告森林火灾，均请拨打112。自2021年起，这是土耳其全国统一的紧急电话。

    全天24小时接听，可使用土耳其语和四种外语。
sourceIds: [raillynews-112, postgazetesi-112]
