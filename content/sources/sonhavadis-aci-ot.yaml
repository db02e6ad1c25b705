title: The 6th Acı Ot Festival in Bodrum (Son Havadis, in Turkish)
url: https://sonhavadis.org/haber/bodrumda-6-aci-ot-festivali-coskuyla-gerceklesti-27616.html
retrieved: 2027-01-11
publishedYear: 2025
