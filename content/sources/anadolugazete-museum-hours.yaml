title: Changes to the hours of museums and ancient sites (Anadolu Gazete, in Turkish)
url: https://anadolugazete.com.tr/service/amp/guncel/kultur-ve-turizm-bakanligindan-muze-ve-oren-yerleri-saatlerinde-degisiklik-160412h.htm
retrieved: 2027-01-11
publishedYear: 2024
