title: Bodrum'da 6. Acı Ot Festivali coşkuyla gerçekleşti
url: https://sonhavadis.org/haber/bodrumda-6-aci-ot-festivali-coskuyla-gerceklesti-27616.html
retrieved: 2027-01-11
publishedYear: 2025
