title: Turgutreis now has five Blue Flag beaches (Deniz Haber, in Turkish)
url: https://www.denizhaber.com/turgutreis-mavi-bayraga-doymuyor/4287
retrieved: 2027-01-11
