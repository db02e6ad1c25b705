title: Bodrum'da 7. Acı Ot Festivali
url: https://gundemfethiye.com/bodrumda-7-aci-ot-festivalinde-suzan-kardes-konser-verecek-155147
retrieved: 2027-01-11
publishedYear: 2026
