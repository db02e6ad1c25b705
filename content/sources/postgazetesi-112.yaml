title: All of Türkiye’s emergency numbers merge into 112 (Post Gazetesi, in Turkish)
url: https://postgazetesi.ch/service/amp/turkiyede-tum-acil-numaralar-112-catisi-altinda-birlesti-19515h.htm
retrieved: 2027-01-11
