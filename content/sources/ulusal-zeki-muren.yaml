title: Tourists flock to Zeki Müren’s house (Ulusal Kanal, in Turkish)
url: https://www.ulusal.com.tr/kultur-sanat/zeki-muren-in-muze-evine-turist-akini-h212141.html
retrieved: 2027-01-11
publishedYear: 2018
