title: The 7th Acı Ot Festival in Bodrum (Gündem Fethiye, in Turkish)
url: https://gundemfethiye.com/bodrumda-7-aci-ot-festivalinde-suzan-kardes-konser-verecek-155147
retrieved: 2027-01-11
publishedYear: 2026
