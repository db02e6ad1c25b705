title: Отдых в Бодруме (tio.by)
url: https://www.tio.by/info/newspaper/1183/
retrieved: 2027-01-11
