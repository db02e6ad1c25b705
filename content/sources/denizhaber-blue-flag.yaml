title: Turgutreis'te mavi bayraklı plaj sayısı beş
url: https://www.denizhaber.com/turgutreis-mavi-bayraga-doymuyor/4287
retrieved: 2027-01-11
