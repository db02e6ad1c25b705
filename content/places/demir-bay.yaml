category: bay
areaId: golturkbuku
lat: 37.12
lon: 27.4367
coordinateSource: >-
  Turkish Waters and Cyprus Pilot (tr.scribd.com/document/325411717). Pilot position, precise to 0.1 arc minute.
coordinateLicense: unlicensed
name:
  en: Demir Bay
  de: Demir-Bucht
  tr: Demir Limanı
  ru: Бухта Демир
  zh-Hans: 德米尔湾
description:
  en: >-
    Demir is a small bay on the coast between Torba and Göltürkbükü, with some building ashore. It is mainly of interest to those travelling by yacht or gulet.
  de: >-
    Demir ist eine kleine Bucht an der Küste zwischen Torba und Göltürkbükü, mit etwas Bebauung an Land. Interessant ist sie vor allem für alle, die mit Yacht oder Gulet unterwegs sind.
  tr: >-
    Demir Limanı, Torba ile Göltürkbükü arasındaki kıyıda, karada bir miktar yapılaşma bulunan küçük bir koydur. Daha çok yat ya da guletle gezenleri ilgilendirir.
  ru: >-
    Демир — небольшая бухта на побережье между Торбой и Гёльтюркбюкю, с некоторой застройкой на берегу. Она интересна прежде всего тем, кто путешествует на яхте или гулете.
  zh-Hans: >-
    德米尔湾是托尔巴与格尔图尔克布库之间海岸上的一处小海湾，岸上有少量建筑。它主要适合乘游艇或古莱特木帆船出行的人。
sourceIds: [scribd-turkish-waters-pilot]
lastChecked: 2027-01-11
pictures: [demir-bay]
defaultVisitMinutes: 60
guidance:
  - kind: beach
    text:
      en: >-
        The bay gives reasonable shelter from the meltem, the summer north wind, which blows across the entrance and sends in some swell. Boats anchor near the head of the bay, so watch for them when swimming.
      de: >-
        Die Bucht bietet ordentlichen Schutz vor dem Meltem, dem sommerlichen Nordwind, der quer über die Einfahrt weht und etwas Schwell hereindrückt. Boote ankern nahe dem Buchtende; achten Sie beim Schwimmen auf sie.
      tr: >-
        Koy, ağzından geçip içeri biraz solugan gönderen yaz rüzgârı melteme karşı makul ölçüde korunaklıdır. Tekneler koyun dibine yakın demirler; yüzerken dikkat edin.
      ru: >-
        Бухта неплохо укрыта от мельтема, летнего северного ветра, который дует поперёк входа и нагоняет небольшую зыбь. Суда встают на якорь в глубине бухты, поэтому при купании следите за ними.
      zh-Hans: >-
        海湾对夏季北风“梅尔特姆”有一定遮蔽，这股风横掠湾口，会带进一些涌浪。船只停泊在海湾尽头附近，游泳时请留意。
    sourceIds: [scribd-turkish-waters-pilot]
  - kind: transport
    text:
      en: >-
        Gulets and yachts use a jetty at the head of the bay. A shoal off the entrance is 3.7 m deep at its shallowest and easy to see in calm weather. Public access by land is not confirmed, so ask locally before you drive out.
      de: >-
        Gulets und Yachten nutzen einen Steg am Ende der Bucht. Eine Untiefe vor der Einfahrt ist an der flachsten Stelle 3,7 m tief und bei ruhigem Wetter gut zu sehen. Ein öffentlicher Zugang über Land ist nicht bestätigt; fragen Sie vor der Anfahrt nach.
      tr: >-
        Guletler ve yatlar koyun dibindeki iskeleyi kullanır. Girişin açığındaki sığlığın en sığ yeri 3,7 m’dir ve sakin havada kolayca görülür. Karadan halka açık erişim doğrulanmamıştır; yola çıkmadan önce çevreden bilgi alın.
      ru: >-
        Гулеты и яхты пользуются причалом в глубине бухты. Мель у входа имеет наименьшую глубину 3,7 м и в тихую погоду хорошо видна. Свободный доступ по суше не подтверждён, поэтому перед поездкой расспросите местных.
      zh-Hans: >-
        古莱特木帆船和游艇使用海湾尽头的栈桥。湾口外有一处浅滩，最浅处3.7米，风平浪静时容易看清。陆路是否对公众开放尚未确认，驾车前往前请先向当地人打听。
    sourceIds: [scribd-turkish-waters-pilot]
