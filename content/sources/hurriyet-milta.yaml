title: Milta Marina, a five-star town on the water (Hürriyet, in Turkish)
url: https://hurriyet.com.tr/kelebek/su-ustunde-bes-yildizli-kasaba-38757966
retrieved: 2027-01-11
publishedYear: 2005
