title: Zeki Müren'in müze evine turist akını
url: https://www.ulusal.com.tr/kultur-sanat/zeki-muren-in-muze-evine-turist-akini-h212141.html
retrieved: 2027-01-11
publishedYear: 2018
