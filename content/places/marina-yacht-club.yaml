category: nightlife
areaId: bodrum-town
lat: 37.0341
lon: 27.4223
coordinateSource: >-
  Copy of a commercial map listing (Neyzen Tevfik Caddesi 5) whose URL is unknown; 50 m from the Google Places position of Milta Bodrum Marina.
coordinateLicense: unlicensed
name:
  en: Marina Yacht Club
  de: Marina Yacht Club
  tr: Marina Yacht Club
  ru: Marina Yacht Club
  zh-Hans: Marina Yacht Club
description:
  en: >-
    Established Turkish singers have been performing for some twenty years at this club in the town marina, which has its own restaurants. The audience is mostly over 30 and the mood stays civil. It is open in winter as well as summer.
  de: >-
    In diesem Club mit eigenen Restaurants in der Stadtmarina treten seit rund zwanzig Jahren bekannte türkische Sängerinnen und Sänger auf. Das Publikum ist meist über 30, und es geht gesittet zu. Geöffnet ist im Sommer wie im Winter.
  tr: >-
    Kent marinasındaki, kendi restoranları da olan bu kulüpte yirmi yıl kadardır tanınmış şarkıcılar sahne alıyor. Dinleyicilerin çoğu 30 yaşın üzerindedir ve ortam nezihtir. Yaz kış açıktır.
  ru: >-
    В этом клубе с собственными ресторанами в городской марине уже лет двадцать выступают известные турецкие певцы. Публика в основном старше 30, обстановка спокойная. Открыт и летом, и зимой.
  zh-Hans: >-
    这家俱乐部位于市区游艇码头内，设有自己的餐厅，约二十年来一直有土耳其知名歌手登台。观众多在30岁以上，气氛斯文。冬夏均营业。
sourceIds: [yerini-ayir-nightlife, sabah-marina-yacht-club]
lastChecked: 2027-01-11
pictures: [nightlife-cocktails]
defaultVisitMinutes: 150
