title: Su üstünde beş yıldızlı kasaba
url: https://hurriyet.com.tr/kelebek/su-ustunde-bes-yildizli-kasaba-38757966
retrieved: 2027-01-11
publishedYear: 2005
