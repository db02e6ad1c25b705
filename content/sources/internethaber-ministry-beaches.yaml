title: Free-entry beaches rise to 19 (İnternet Haber, in Turkish)
url: https://www.internethaber.com/amp/mehmet-nuri-ersoy-ucretsiz-girisli-plajlari-acikladi-sayi-19a-yukseliyor-2401334h.htm
retrieved: 2027-01-11
publishedYear: 2025
