category: marina
areaId: torba
lat: 37.0881
lon: 27.4553
coordinateSource: >-
  OpenStreetMap 2026-09-08, github.com/LoserFactotum/denizrota/blob/beacfd2db47f36cb16b2a9d02bd8f1c339ad965d/evidence/0faa1657c042cc1dc0bb2a945768d7e09cb463b8810b699b1f7fde10148be9d6.json way 1215292896 (shoreline geometry). Breakwater; agrees with the Pilot position 37°05.3′N 27°27.5′E (read from a poor scan) within 300 m.
coordinateLicense: open
name:
  en: Torba Harbour
  de: Hafen von Torba
  tr: Torba Limanı
  ru: Гавань Торбы
  zh-Hans: 托尔巴港
description:
  en: >-
    Torba’s little fishing harbour lies behind a breakwater in a quiet bay backed by olives and pines. It makes a short stroll before or after a swim. Sailors may find it full in summer and anchor outside, where sudden gusts can come off the hills.
  de: >-
    Torbas kleiner Fischerhafen liegt hinter einer Mole in einer ruhigen Bucht vor Olivenhainen und Kiefern. Er eignet sich für einen kurzen Bummel vor oder nach dem Baden. Segler finden ihn im Sommer mitunter voll und ankern davor, wo plötzliche Fallböen von den Hügeln kommen können.
  tr: >-
    Torba’nın küçük balıkçı limanı, zeytin ve çamlarla çevrili sakin bir koyda, mendireğin arkasındadır. Denizden önce ya da sonra kısa bir gezinti için uygundur. Yazın dolu olabildiğinden yelkenciler dışarıda demirler; burada tepelerden ani sağanak rüzgârlar inebilir.
  ru: >-
    Маленькая рыбацкая гавань Торбы укрыта молом в тихой бухте среди олив и сосен. Здесь приятно пройтись до или после купания. Летом мест может не быть, и яхты встают на якорь снаружи, где с холмов случаются резкие порывы ветра.
  zh-Hans: >-
    托尔巴的小渔港藏在防波堤后，所在的海湾十分安静，背后是橄榄林和松林，适合在游泳前后散散步。夏季港内可能停满，帆船只能在港外抛锚，那里会有从山上突然刮下的阵风。
sourceIds: [wiedekamm-torba, alaturka-torba]
lastChecked: 2027-01-11
pictures: [torba-harbour]
defaultVisitMinutes: 20
guidance:
  - kind: transport
    text:
      en: >-
        Torba is 6 to 8 km by road from the centre of Bodrum.
      de: >-
        Torba liegt 6 bis 8 Straßenkilometer vom Zentrum Bodrums entfernt.
      tr: >-
        Torba, Bodrum merkezine karayoluyla 6–8 km uzaklıktadır.
      ru: >-
        От центра Бодрума до Торбы 6–8 км по дороге.
      zh-Hans: >-
        托尔巴距博德鲁姆市中心6至8公里车程。
    sourceIds: [alaturka-torba, wiedekamm-torba]
