title: Türkiye'nin en güzel koylarında 5 yıldızlı halk plajları
url: https://www.sabah.com.tr/turizm/2024/07/21/turkiyenin-en-guzel-koylarinda-5-yildizli-halk-plajlari
retrieved: 2027-01-11
publishedYear: 2024
