title: Göltürkbükü - einst Fischerdörfer Türkbükü und Gölköy
url: https://alaturka.info/de/tuerkei/tuerkische-aegaeis/131-goeltuerkbuekue
retrieved: 2027-01-11
