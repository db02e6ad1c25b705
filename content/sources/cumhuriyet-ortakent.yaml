title: Ortakent-Yahşi (Cumhuriyet, in Turkish)
url: https://egazete.cumhuriyet.com.tr/en/catalog/4933/2005/8/10/10
retrieved: 2027-01-11
publishedYear: 2005
