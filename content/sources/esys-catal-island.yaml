title: Çatal Island, Turgutreis (European Sailing Information System, in German)
url: http://esys.org/rev_info/Tuerkei/Catalada.html
retrieved: 2027-01-11
