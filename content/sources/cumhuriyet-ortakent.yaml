title: Ortakent-Yahşi (Cumhuriyet, 10 August 2005)
url: https://egazete.cumhuriyet.com.tr/en/catalog/4933/2005/8/10/10
retrieved: 2027-01-11
publishedYear: 2005
