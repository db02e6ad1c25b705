title: 'Akyarlar: sand as fine as powder (Vaybee, in German)'
url: https://www.vaybee.de/nachrichten/?p=11350
retrieved: 2027-01-11
