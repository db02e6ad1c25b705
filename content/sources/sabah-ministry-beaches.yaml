title: Five-star public beaches in Türkiye’s finest bays (Sabah, in Turkish)
url: https://www.sabah.com.tr/turizm/2024/07/21/turkiyenin-en-guzel-koylarinda-5-yildizli-halk-plajlari
retrieved: 2027-01-11
publishedYear: 2024
