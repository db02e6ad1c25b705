title: Türkiye'de tüm acil numaralar 112 çatısı altında birleşti
url: https://postgazetesi.ch/service/amp/turkiyede-tum-acil-numaralar-112-catisi-altinda-birlesti-19515h.htm
retrieved: 2027-01-11
