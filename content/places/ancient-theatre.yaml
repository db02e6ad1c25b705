category: ancientSite
areaId: bodrum-town
lat: 37.0402
lon: 27.4215
coordinateSource: >-
  pleiades.stoa.org/places/102024695
coordinateLicense: open
name:
  en: Bodrum Ancient Theatre
  de: Antikes Theater von Bodrum
  tr: Bodrum Antik Tiyatrosu
  ru: Античный театр Бодрума
  zh-Hans: 博德鲁姆古剧场
aliases: [Amphitheatre, Theatre of Halicarnassus, Амфитеатр]
description:
  en: >-
    Begun under Mausolus in the 4th century BC and enlarged by the Romans, the theatre on the slope of Göktepe once held up to 13,000 people. Its seats look straight down on the harbour and castle, and still fill for concerts in summer. Look for the altar where sacrifices were made to Dionysus before each play.
  de: >-
    Das Theater am Hang des Göktepe wurde im 4. Jahrhundert v. Chr. unter Mausolos begonnen, von den Römern erweitert und fasste bis zu 13.000 Menschen. Von den Rängen, die sich im Sommer noch heute bei Konzerten füllen, blickt man direkt auf Hafen und Burg. Achten Sie auf den Altar, an dem vor den Aufführungen dem Dionysos geopfert wurde.
  tr: >-
    MÖ 4. yüzyılda Mausolos döneminde yapımına başlanan ve Romalılarca genişletilen Göktepe yamacındaki tiyatro, 13.000’e kadar seyirci alıyordu. Limana ve kaleye tepeden bakan basamakları yaz konserlerinde hâlâ dolar. Oyunlardan önce Dionysos’a kurban sunulan sunağı kaçırmayın.
  ru: >-
    Театр на склоне Гёктепе, заложенный при Мавсоле в IV веке до н. э. и расширенный римлянами, вмещал до 13 000 зрителей. С его рядов видны гавань и замок, а летом здесь по-прежнему идут концерты. Найдите алтарь, на котором перед представлениями приносили жертвы Дионису.
  zh-Hans: >-
    剧场依格克泰佩山坡而建，始建于公元前4世纪摩索拉斯时期，后经罗马人扩建，最多可容纳13,000人。看台正对山下的港口和城堡，夏季至今仍举办音乐会。不妨找找那座祭坛，古时开演前人们在此向狄俄尼索斯献祭。
sourceIds:
  [
    travelshelper-theatre,
    holidaystobodrum-theatre,
    bodrum-municipality-theatre,
    visit-turkey-theatre,
    propertyturkey-theatre,
    ktb-bodrum-museums,
  ]
lastChecked: 2027-01-11
pictures: [ancient-theatre]
defaultVisitMinutes: 30
phone: '+90 252 316 80 61'
hoursText:
  en: >-
    Open daily, according to undated guides; exact hours are unknown.
  de: >-
    Laut undatierten Reiseführern täglich geöffnet; genaue Zeiten sind nicht bekannt.
  tr: >-
    Tarihsiz rehberlere göre her gün açık; kesin saatler bilinmiyor.
  ru: >-
    По данным путеводителей без даты, открыт ежедневно; точные часы неизвестны.
  zh-Hans: >-
    据未注明日期的指南，每日开放；具体时间不详。
priceText:
  en: >-
    Free, according to two undated guides; about €5 was quoted in 2013.
  de: >-
    Laut zwei undatierten Reiseführern frei; 2013 wurden etwa 5 € genannt.
  tr: >-
    Tarihsiz iki rehbere göre ücretsiz; 2013’te yaklaşık 5 € olarak belirtilmişti.
  ru: >-
    По данным двух путеводителей без даты, бесплатно; в 2013 году называли цену около 5 €.
  zh-Hans: >-
    两份未注明日期的指南称免费；2013年的资料为约5欧元。
guidance:
  - kind: transport
    text:
      en: >-
        The theatre is on the hillside above the town centre, about 15 minutes’ walk from the Myndos Gate.
      de: >-
        Das Theater liegt am Hang über dem Stadtzentrum, etwa 15 Gehminuten vom Myndos-Tor.
      tr: >-
        Tiyatro, kent merkezinin üzerindeki yamaçta, Myndos Kapısı’na yürüyerek yaklaşık 15 dakika uzaklıktadır.
      ru: >-
        Театр находится на склоне над центром города, примерно в 15 минутах ходьбы от Миндских ворот.
      zh-Hans: >-
        剧场位于市中心上方的山坡，距明多斯门步行约15分钟。
    sourceIds: [expedia-myndos-gate, bodrum-municipality-theatre]
