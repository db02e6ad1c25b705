title: Muğla now has 23 accessible beaches (Ege Postası, in Turkish)
url: https://egepostasi.com/haber/Mugla-da-Engelsiz-Plaj-sayisi-23-e-cikarildi/335300
retrieved: 2027-01-11
publishedYear: 2024
