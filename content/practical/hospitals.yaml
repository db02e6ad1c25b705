order: 2
section: emergency
title:
  en: Hospitals and pharmacies
  de: Krankenhäuser und Apotheken
  tr: Hastaneler ve eczaneler
  ru: Больницы и аптеки
  zh-Hans: 医院和药店
text:
  en: |-
    In an emergency, call 112 first. Bodrum State Hospital (Bodrum Devlet Hastanesi) is the peninsula’s public general hospital. It works around the clock and set up a unit with interpreters for foreign patients in 2011. Emergency departments are signed “Acil Servis”.

    Private hospitals include Bodrum American Hospital in the town centre and Acıbadem in Ortakent. They charge much more, so have your travel insurance details with you.

    Pharmacies (eczane) close at night, on Sundays and on public holidays. A notice in the window names the one on duty (nöbetçi eczane).
  de: |-
    Rufen Sie im Notfall zuerst die 112 an. Das Staatskrankenhaus Bodrum (Bodrum Devlet Hastanesi) ist das öffentliche Allgemeinkrankenhaus der Halbinsel. Es arbeitet rund um die Uhr und richtete 2011 eine Stelle mit Dolmetschern für ausländische Patienten ein. Notaufnahmen sind mit „Acil Servis“ beschildert.

    Zu den Privatkliniken zählen das Amerikanische Krankenhaus im Stadtzentrum und Acıbadem in Ortakent. Sie sind deutlich teurer; halten Sie die Daten Ihrer Reiseversicherung bereit.

    Apotheken (eczane) sind nachts, sonntags und an Feiertagen geschlossen. Ein Aushang im Fenster nennt die Notdienstapotheke (nöbetçi eczane).
  tr: |-
    Acil durumda önce 112’yi arayın. Bodrum Devlet Hastanesi, yarımadanın kamuya ait genel hastanesidir. 24 saat hizmet verir; 2011’de yabancı hastalar için tercümanlı bir birim kurmuştur. Hastanelerde “Acil Servis” tabelalarını izleyin.

    Özel hastaneler arasında şehir merkezindeki Bodrum Amerikan Hastanesi ile Ortakent’teki Acıbadem bulunur. Ücretleri çok daha yüksek olduğundan seyahat sigortası bilgileriniz yanınızda olsun.

    Eczaneler geceleri, pazar günleri ve resmî tatillerde kapalıdır. Nöbetçi eczane, vitrindeki duyuruda yazar.
  ru: |-
    В экстренном случае сначала звоните 112. Государственная больница Бодрума (Bodrum Devlet Hastanesi) — многопрофильная больница полуострова. Она работает круглосуточно, а в 2011 году в ней открыли отдел с переводчиками для иностранных пациентов. Отделения неотложной помощи обозначены надписью «Acil Servis».

    Среди частных больниц — Американская в центре города и Acıbadem в Ортакенте. Они намного дороже, поэтому держите при себе данные туристической страховки.

    Аптеки (eczane) закрыты ночью, по воскресеньям и в праздники. Дежурная аптека (nöbetçi eczane) указана в объявлении на витрине.
  zh-Hans: |-
    遇到紧急情况，请先拨打112。博德鲁姆国立医院（Bodrum Devlet Hastanesi）是半岛上的公立综合医院，24小时接诊，并于2011年设立了配有翻译的外籍患者服务部。急诊科的标识为“Acil Servis”。

    私立医院有市中心的博德鲁姆美国医院和奥塔肯特的 Acıbadem 医院等。它们收费高得多，请随身携带旅行保险信息。

    药店（eczane）在夜间、周日和公共假日不营业。橱窗上的告示会注明值班药店（nöbetçi eczane）。
sourceIds:
  [
    bodrum-state-hospital,
    vkv-american-hospital,
    saglik-provider-list,
    turkey-this-way-hospitals,
    blue-room-getting-sick,
    kids-in-istanbul-pharmacies,
    sabah-holiday-pharmacies,
    raillynews-112,
  ]
