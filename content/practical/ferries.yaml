order: 6
section: transport
title:
  en: Ferries to Kos and Datça
  de: Fähren nach Kos und Datça
  tr: Kos ve Datça feribotları
  ru: Паромы на Кос и в Датчу
  zh-Hans: 前往科斯岛和达特恰的渡轮
text:
  en: |-
    The Greek island of Kos is 45–60 minutes from Bodrum and 20–40 from Turgutreis. In Bodrum, check whether your company uses the castle quay or the cruise port. Day trips leave in the morning; a return cost €25 in May 2023. Bad weather can cancel sailings out of season.

    Bring your passport and expect border queues, at times of more than an hour. If you need a Schengen visa, ask the ferry company whether you qualify for the seven-day island visa. It is not issued on the spot: papers must be handed in beforehand.

    The car ferry to Datça leaves the castle quay and takes up to two hours; check in 30 minutes ahead. It docks at Kairos Marina, a 15–20 minute shuttle ride from Datça town.
  de: |-
    Die griechische Insel Kos ist 45–60 Minuten von Bodrum und 20–40 von Turgutreis entfernt. Prüfen Sie in Bodrum, ob Ihre Reederei am Kai der Burg oder im Kreuzfahrthafen ablegt. Tagesausflüge starten morgens; Hin- und Rückfahrt kosteten im Mai 2023 25 €. Außerhalb der Saison können Fahrten bei schlechtem Wetter ausfallen.

    Nehmen Sie Ihren Reisepass mit und rechnen Sie an der Grenze mit Wartezeiten, manchmal über eine Stunde. Wenn Sie ein Schengen-Visum brauchen, fragen Sie die Reederei, ob für Sie das Sieben-Tage-Inselvisum infrage kommt. Es wird nicht spontan erteilt: Die Unterlagen sind vorab einzureichen.

    Die Autofähre nach Datça legt am Kai der Burg ab und braucht bis zu zwei Stunden; checken Sie 30 Minuten vorher ein. Sie kommt in der Kairos Marina an, 15–20 Shuttle-Minuten vom Ort Datça entfernt.
  tr: |-
    Yunan adası Kos (İstanköy), Bodrum’dan 45–60, Turgutreis’ten 20–40 dakikadır. Bodrum’da firmanızın kale iskelesinden mi, kruvaziyer limanından mı kalktığını kontrol edin. Günübirlik seferler sabah kalkar; gidiş-dönüş Mayıs 2023’te 25 € idi. Sezon dışında seferler hava nedeniyle iptal edilebilir.

    Pasaportunuzu alın ve sınırda zaman zaman bir saati aşan kuyruklara hazırlıklı olun. Schengen vizesine tabiyseniz yedi günlük kapı vizesinden yararlanıp yararlanamayacağınızı feribot firmasına sorun. Bu vize anında verilmez; belgeler önceden teslim edilir.

    Datça arabalı feribotu kale iskelesinden kalkar ve iki saate kadar sürer; işlemler için 30 dakika önce gelin. Yanaştığı Kairos Marina, Datça merkeze servisle 15–20 dakikadır.
  ru: |-
    До греческого острова Кос 45–60 минут из Бодрума и 20–40 из Тургутрейса. В Бодруме уточните, откуда отходит ваша компания: от причала у замка или из круизного порта. Однодневные поездки начинаются утром; в мае 2023 года билет туда и обратно стоил 25 €. Вне сезона рейсы могут отменять из-за погоды.

    Возьмите паспорт и будьте готовы к очереди на границе, иногда дольше часа. Если вам нужна шенгенская виза, спросите у паромной компании, можете ли вы получить семидневную островную. Сразу в порту её не выдают: документы подают заранее.

    Автомобильный паром в Датчу отходит от причала у замка и идёт до двух часов; на регистрацию приходите за 30 минут. Он прибывает в марину Kairos, откуда до города Датча 15–20 минут на шаттле.
  zh-Hans: |-
    前往希腊科斯岛，从博德鲁姆出发需45至60分钟，从图尔古特雷斯出发需20至40分钟。在博德鲁姆，请确认船公司使用的是城堡码头还是邮轮港。一日游班次早上出发；2023年5月往返票价为25欧元。淡季可能因天气停航。

    请带上护照，边检排队有时超过一小时。如果您需要申根签证，请向船公司询问是否符合七天海岛签证的条件。这种签证不能当场办理，须提前递交材料。

    开往达特恰的汽车渡轮从城堡码头出发，航程最长约两小时，请提前30分钟办理登船手续。渡轮停靠 Kairos 游艇码头，从那里乘接驳车前往达特恰镇需15至20分钟。
sourceIds:
  [
    truran-kos-ferry,
    dailysabah-ferries,
    tezza-south-aegean,
    zestymoments-kos,
    discover-turkey-peninsula,
    efil-efil-dunya-kos,
    bodrum-kos-ferry-visa,
    bodrum-ferry-terms,
    truran-datca-ferry,
    fired47-datca,
  ]
